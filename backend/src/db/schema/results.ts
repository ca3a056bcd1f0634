import { sql } from "drizzle-orm"
import { boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { oneOf, partOf } from "../columns"
import { distances, events } from "./events"
import { registrations } from "./registrations"

const STATUSES = ["finished", "dnf", "dns"] as const

/** Public once the event's resultsPublishedAt is set. */
export const results = pgTable("results", {
  registrationId: uuid().primaryKey().references(() => registrations.id, { onDelete: "cascade" }),
  eventId: partOf(() => events.id),
  distanceId: partOf(() => distances.id),
  bib: integer().notNull(),
  finishSeconds: integer(),
  place: integer(),
  status: text({ enum: STATUSES }).notNull(),
  disqualified: boolean().notNull().default(false),
}, (result) => [
  check("results_status", oneOf(result.status, STATUSES)),
  check("results_time_if_finished", sql`(${result.status} = 'finished') = (${result.finishSeconds} is not null)`),
  index("results_by_place").on(result.eventId, result.distanceId, result.place, result.bib),
])
