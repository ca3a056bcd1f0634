import * as z from "zod"
import { latitude, line, localDate, longitude } from "./common"
import { eventType } from "./event"

export const MAX_SEARCH_ALERTS = 20

const meters = z.int().min(0).max(5_000_000)

/** The fields mean what they do in a search of the events. */
export const searchAlertInput = z.object({
  placeLabel: line(200),
  lat: latitude,
  lon: longitude,
  radiusKm: z.number().positive().max(500).default(50),
  type: eventType.nullish(),
  minMeters: meters.nullish(),
  maxMeters: meters.nullish(),
  from: localDate.nullish(),
  to: localDate.nullish(),
})
  .refine(({ minMeters, maxMeters }) => (minMeters ?? 0) <= (maxMeters ?? Infinity), { path: ["maxMeters"], error: "Must not be under the shortest distance" })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ["to"], error: "Must not be before the first date" })
export type SearchAlertInput = z.output<typeof searchAlertInput>
export type SavedSearch = z.input<typeof searchAlertInput>

export const searchAlert = z.object({
  id: z.string(),
  placeLabel: z.string(),
  lat: z.number(),
  lon: z.number(),
  radiusKm: z.number(),
  type: eventType.nullable(),
  minMeters: z.int().nullable(),
  maxMeters: z.int().nullable(),
  from: z.string().nullable(),
  to: z.string().nullable(),
})
export type SearchAlert = z.output<typeof searchAlert>
