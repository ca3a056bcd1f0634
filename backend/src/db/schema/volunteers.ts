import { ASSIGNMENT_STATUSES } from "@racefinder/shared/schemas/volunteerStatus"
import { sql } from "drizzle-orm"
import { boolean, check, index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core"
import { moment, oneOf, partOf, pointsTo, primaryId } from "../columns"
import { users } from "./accounts"
import { events } from "./events"

export const shifts = pgTable("shifts", {
  id: primaryId(),
  eventId: partOf(() => events.id),
  role: text().notNull(),
  startsAt: moment().notNull(),
  endsAt: moment().notNull(),
  slots: integer().notNull(),
  canCheckIn: boolean().notNull().default(false),
  inviteOnly: boolean().notNull().default(false),
  meetingPoint: text().notNull().default(""),
  instructions: text().notNull().default(""),
  leadId: pointsTo(() => users.id),
}, (shift) => [
  check("shifts_end_after_start", sql`${shift.endsAt} > ${shift.startsAt}`),
  check("shifts_have_slots", sql`${shift.slots} > 0`),
  index("shifts_by_event").on(shift.eventId, shift.startsAt),
  index("shifts_by_start").on(shift.startsAt),
  index("shifts_by_lead").on(shift.leadId),
])
export type ShiftRow = typeof shifts.$inferSelect

export const assignments = pgTable("assignments", {
  shiftId: partOf(() => shifts.id),
  userId: partOf(() => users.id),
  status: text({ enum: ASSIGNMENT_STATUSES }).notNull(),
  statusSince: moment().notNull(),
}, (assignment) => [
  primaryKey({ columns: [assignment.shiftId, assignment.userId] }),
  check("assignments_status", oneOf(assignment.status, ASSIGNMENT_STATUSES)),
  index("assignments_by_user").on(assignment.userId),
])
