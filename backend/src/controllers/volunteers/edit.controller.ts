import { links } from "@racefinder/shared/rules/links"
import { formatMinutes, formatSpan } from "@racefinder/shared/rules/shifts"
import { countOf } from "@racefinder/shared/rules/text"
import type { CrewClash, MovedShifts } from "@racefinder/shared/schemas/shift"
import { LEAD_FIELDS, type MoveShiftsInput, type ShiftChanges } from "@racefinder/shared/schemas/shiftInput"
import { and, eq, gt, inArray, ne, sql, type SQL } from "drizzle-orm"
import type { Deps } from "../../core/deps"
import { conflict, invalid } from "../../core/errors"
import { requireDirects, requireManages } from "../../core/permissions/shifts"
import { throttle } from "../../core/rateLimits"
import { isAnyOf, onlyRow } from "../../db/queries"
import type { UserRow } from "../../db/schema/accounts"
import { assignments, type ShiftRow, shifts } from "../../db/schema/volunteers"
import { followRenamedRole } from "../board/audiences.controller"
import { type Clash, findClashesOfCrew, nameClashes, toCrewClashes } from "./clashes"
import { announce, changePlan, changeShift, requireNotCancelled, type ShiftChange } from "./crewChange"
import { PLAN_CHANGES } from "./limits"
import { peopleOn, type ShiftNews, tell, tellPerPerson } from "./notices"
import { requireAskableLead, requireSensibleSpan, tellLeads } from "./plan.controller"
import { freeSlots, promoteWaiting } from "./slots"

type Field = keyof ShiftChanges

const differingFields = (shift: ShiftRow, changes: ShiftChanges): Field[] =>
  (Object.keys(changes) as Field[]).filter((field) => changes[field] !== undefined && changes[field]?.valueOf() !== shift[field]?.valueOf())

const isRetimed = (fields: Field[]): boolean => fields.includes("startsAt") || fields.includes("endsAt")

const describeChanges = ({ shift: before, event }: ShiftChange, after: ShiftRow, fields: Field[]): string => [
  isRetimed(fields) && `It was ${formatSpan(before, event.timezone)}.`,
  fields.includes("role") && `The role was ${before.role}.`,
  fields.includes("meetingPoint") && (after.meetingPoint ? `Meeting point: ${after.meetingPoint}.` : "The meeting point was removed."),
  fields.includes("instructions") && "The instructions changed.",
  fields.includes("leadId") && after.leadId && "It has a new lead.",
].filter(Boolean).join(" ")

/** Those who joined while the shift was open to anyone do not gain check-in by that. */
const turnSignUpsIntoRequests = async (change: ShiftChange, shift: ShiftRow): Promise<void> => {
  const asked = await change.tx.update(assignments).set({ status: "requested", statusSince: change.now })
    .where(and(eq(assignments.shiftId, shift.id), eq(assignments.approved, false), inArray(assignments.status, ["confirmed", "arrived", "waitlisted"]))).returning()
  await tell(change, { userIds: asked.map(({ userId }) => userId), shift, title: "Your shift now needs approval", detail: "It includes checking athletes in, so a director will confirm you again." })
}

const revised = (now: Date): { revision: SQL, revisedAt: Date } => ({ revision: sql`${shifts.revision} + 1`, revisedAt: now })

/** Someone whom the change leaves with a clash is told with what. */
const tellOfChange = (change: ShiftChange, userIds: string[], clashes: Clash[], news: Omit<ShiftNews, "userIds">): Promise<void> => {
  const clashesOf = (userId: string): Clash[] => clashes.filter((clash) => clash.userId === userId)
  const isFree = (userId: string): boolean => clashesOf(userId).length === 0
  const personal = userIds.filter((userId) => !isFree(userId)).map((userId) => ({ ...news, userIds: [userId], detail: `${news.detail} ${nameClashes(clashesOf(userId))}` }))
  return tell(change, { ...news, userIds: userIds.filter(isFree) }, ...personal)
}

/** Gives the clashes that new times leave. They do not stop the change. */
export const updateShift = async (deps: Deps, user: UserRow, shiftId: string, changes: ShiftChanges): Promise<CrewClash[]> => {
  await throttle(deps, PLAN_CHANGES, user.id)
  return changeShift(deps, user, shiftId, async (change) => {
    const { tx, shift: before } = change
    requireManages(change)
    const fields = differingFields(before, changes)
    if (fields.some((field) => !LEAD_FIELDS.some((allowed) => allowed === field))) requireDirects(change, "change a shift's role, times, lead or access")
    requireNotCancelled(change.event)
    if (fields.length === 0) return []

    requireSensibleSpan({ ...before, ...changes })
    const filled = before.slots - await freeSlots(tx, before)
    if ((changes.slots ?? filled) < filled) throw invalid({ slots: `This shift already has ${countOf(filled, "person", "people")}. Move or remove someone first` })
    if (fields.includes("leadId")) await requireAskableLead(change, changes.leadId)
    const shift = onlyRow(await tx.update(shifts).set({ ...changes, ...revised(change.now) }).where(eq(shifts.id, shiftId)).returning())

    if (fields.includes("role")) await followRenamedRole(tx, shift.eventId, before.role, shift.role)
    if (shift.canCheckIn && !before.canCheckIn) await turnSignUpsIntoRequests(change, shift)
    const newLeadId = fields.includes("leadId") ? shift.leadId : null
    const formerLeadIds = fields.includes("leadId") && before.leadId ? [before.leadId] : []
    const concerned = (await peopleOn(change, [shift])).map(({ userId }) => userId)
    const detail = describeChanges(change, shift, fields)
    const isAhead = shift.endsAt > change.now
    const clashes = isAhead && isRetimed(fields) ? await findClashesOfCrew(tx, [shiftId]) : []
    if (isAhead && detail) {
      await tellOfChange(change, concerned.filter((userId) => userId !== newLeadId), clashes, { shift, title: "Your shift changed", detail, email: isRetimed(fields) })
    }
    if (newLeadId) await tellLeads(change, [shift])
    await tell(change, { userIds: formerLeadIds, shift, title: "You no longer lead this shift", link: links.volunteer(shift.eventId) })
    await promoteWaiting(change, shift)
    await announce(change, [shift], [...concerned, ...formerLeadIds])
    return toCrewClashes(tx, clashes, shift.eventId)
  })
}

export const cancelShift = (deps: Deps, user: UserRow, shiftId: string): Promise<void> => changeShift(deps, user, shiftId, async (change) => {
  const { shift, event } = change
  requireDirects(change, "cancel a shift")
  const userIds = (await peopleOn(change, [shift])).map(({ userId }) => userId)
  if (shift.endsAt > change.now && event.status !== "cancelled") {
    await tell(change, { userIds, shift, title: "Your shift is cancelled", detail: "Other shifts may still need you.", link: links.volunteer(event.id), email: true })
  }
  await announce(change, [shift], userIds)
  await change.tx.delete(shifts).where(eq(shifts.id, shiftId))
})

// A start that slips this much or less is a delay on the day. More is another date.
const LONGEST_DELAY_MINUTES = 12 * 60

/** In a delay, a shift that is under way keeps its start and ends later. Shifts that are over stay. */
export const moveShifts = async (deps: Deps, user: UserRow, eventId: string, { minutes, seen }: MoveShiftsInput): Promise<MovedShifts> => {
  await throttle(deps, PLAN_CHANGES, user.id)
  return changePlan(deps, user, eventId, async (change) => {
    const { tx, now } = change
    requireNotCancelled(change.event)
    if (seen && await tx.$count(shifts, and(eq(shifts.eventId, eventId), eq(shifts.id, seen.id), ne(shifts.endsAt, seen.endsAt))) > 0) {
      throw conflict("moved_already", "The shifts have just been moved. Close this and check their times.")
    }
    const gap = sql`make_interval(mins => ${minutes})`
    const keepsStart = sql`${minutes > 0 && minutes <= LONGEST_DELAY_MINUTES}::boolean and ${shifts.startsAt} <= ${now.toISOString()}`
    const startsAt = sql`case when ${keepsStart} then ${shifts.startsAt} else ${shifts.startsAt} + ${gap} end`
    const moved = await tx.update(shifts).set({ startsAt, endsAt: sql`${shifts.endsAt} + ${gap}`, ...revised(now) })
      .where(and(eq(shifts.eventId, eventId), gt(shifts.endsAt, now))).returning()
    const movedIds = moved.map(({ id }) => id)
    if (minutes > LONGEST_DELAY_MINUTES) {
      await tx.update(assignments).set({ status: "confirmed", statusSince: now })
        .where(and(isAnyOf(assignments.shiftId, movedIds), eq(assignments.status, "arrived")))
    }
    const title = Math.abs(minutes) > LONGEST_DELAY_MINUTES ? "Your shift has a new date" : `Your shift moved ${formatMinutes(Math.abs(minutes))} ${minutes > 0 ? "later" : "earlier"}`
    await tellPerPerson(change, await peopleOn(change, moved), { title, email: true })
    await announce(change, moved)
    // Two shifts that moved together clash no more than they did.
    const clashes = (await findClashesOfCrew(tx, movedIds)).filter(({ shiftId }) => !shiftId || !movedIds.includes(shiftId))
    return { count: moved.length, clashes: await toCrewClashes(tx, clashes, eventId) }
  })
}
