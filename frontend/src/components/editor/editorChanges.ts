import { firstStartOf } from "@racefinder/shared/rules/eventTimes"
import { dateIn, formatDate, formatDayAndTime, MINUTE } from "@racefinder/shared/rules/time"
import { hashKey } from "@tanstack/react-query"
import type { EditorValues } from "./editorValues"

const same = (one: unknown, other: unknown): boolean => hashKey([one]) === hashKey([other])

export const changedFields = (before: EditorValues, after: EditorValues): Partial<EditorValues> =>
  Object.fromEntries(Object.entries(after).filter(([field, value]) => !same(value, before[field as keyof EditorValues])))

export interface ScheduleEdit {
  /** One sentence for each change that entrants must hear of. */
  lines: string[]
  /** Undefined when every entrant is affected. */
  distanceIds?: string[]
  firstStartMovedMinutes: number
}

export const scheduleEdit = (before: EditorValues, after: EditorValues): ScheduleEdit => {
  const moved = after.distances.flatMap(({ id, name, startTime }) => {
    const was = before.distances.find((old) => old.id === id)?.startTime
    return id && was && was !== startTime ? [{ id, line: `${name} starts ${formatDayAndTime(startTime, after.timezone)}, was ${formatDayAndTime(was, before.timezone)}.` }] : []
  })
  const newVenue = (["placeLabel", "lat", "lon"] as const).some((field) => before[field] !== after[field])
  const [from = "", to = ""] = [firstStartOf(before.distances), firstStartOf(after.distances)]
  const newDate = dateIn(from, before.timezone) !== dateIn(to, after.timezone)
  return {
    lines: [
      ...newDate ? [`The race is now on ${formatDate(dateIn(to, after.timezone))}.`] : [],
      ...moved.map(({ line }) => line),
      ...newVenue ? [before.placeLabel === after.placeLabel ? "The pin on the map has moved." : `The venue is now ${after.placeLabel}.`] : [],
    ],
    distanceIds: newVenue || newDate ? undefined : moved.map(({ id }) => id),
    firstStartMovedMinutes: Math.round((Date.parse(to) - Date.parse(from)) / MINUTE),
  }
}

const FIELD_NAMES: Record<string, string> = {
  placeLabel: "the place", lat: "the place", lon: "the place", timezone: "the place",
  registrationClosesAt: "the close of entries", customEndsAt: "the end",
  refundPercent: "the refund policy", refundUntil: "the refund policy",
  minAge: "the minimum age", waiverText: "the waiver", coDirectors: "the co-directors",
}

type Fields = Record<string, unknown>
type Part = { id?: string, name: string }

/** Lays my unsaved changes over the version that someone else saved. Where we both changed a field, mine stays and is named. */
export const mergeEdits = (base: EditorValues, mine: EditorValues, theirs: EditorValues): { values: EditorValues, clashes: string[] } => {
  const clashes = new Set<string>()

  const mergeParts = (old: Part[], my: Part[], their: Part[]): Fields[] => {
    const twin = (part: Part, parts: Part[]): Part | undefined => parts.find(({ id }) => id === part.id)
    const kept = my.flatMap((part) => {
      const [was, now] = [twin(part, old), twin(part, their)]
      return !was ? [part] : now ? [mergeFields(was, part, now, part.name)] : []
    })
    return [...kept, ...their.filter((part) => !twin(part, old))]
  }

  const mergeFields = (old: Fields, my: Fields, their: Fields, partName?: string): Fields => Object.fromEntries(Object.keys(their).map((field) => {
    if (same(my[field], old[field])) return [field, their[field]]
    if (field === "distances" || field === "merchItems") return [field, mergeParts(old[field] as Part[], my[field] as Part[], their[field] as Part[])]
    if (!same(their[field], old[field]) && !same(their[field], my[field])) clashes.add(partName ?? FIELD_NAMES[field] ?? `the ${field}`)
    return [field, my[field]]
  }))

  return { values: mergeFields(base, mine, theirs) as EditorValues, clashes: [...clashes] }
}
