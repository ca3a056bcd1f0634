import { sql } from "drizzle-orm"
import { boolean, check, date, foreignKey, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core"
import { moment, oneOf, partOf, primaryId } from "../columns"
import { users } from "./accounts"
import { distances, merchItems } from "./events"

const STATUSES = ["pending", "paid", "refunded", "cancelled"] as const

export const registrations = pgTable("registrations", {
  id: primaryId(),
  eventId: uuid().notNull(),
  distanceId: uuid().notNull(),
  /** Null for an entry that a director added for someone without an account. */
  userId: uuid().references(() => users.id),
  athleteName: text().notNull(),
  status: text({ enum: STATUSES }).notNull().default("pending"),
  holdExpiresAt: moment(),
  paymentRef: text(),
  amountCents: integer().notNull(),
  // Personal details are null once their owner is deleted.
  birthDate: date(),
  gender: text(),
  emergencyContact: text(),
  shirtSize: text(),
  showToFollowers: boolean().notNull().default(false),
  ticketCode: text().notNull(),
  bib: integer(),
  checkedInAt: moment(),
  merchCollectedAt: moment(),
  goalSeconds: integer(),
  goalNote: text(),
  createdAt: moment().notNull(),
  paidAt: moment(),
}, (entry) => [
  foreignKey({ name: "registrations_distance", columns: [entry.eventId, entry.distanceId], foreignColumns: [distances.eventId, distances.id] }),
  check("registrations_status", oneOf(entry.status, STATUSES)),
  check("registrations_positive", sql`${entry.amountCents} >= 0 and ${entry.bib} > 0`),
  uniqueIndex("registrations_one_per_distance").on(entry.distanceId, entry.userId).where(sql`${entry.status} in ('pending', 'paid')`),
  uniqueIndex("registrations_bib").on(entry.eventId, entry.bib).where(sql`${entry.bib} is not null`),
  index("registrations_by_event").on(entry.eventId),
  index("registrations_by_user").on(entry.userId),
  index("registrations_holds").on(entry.distanceId, entry.holdExpiresAt).where(sql`${entry.status} = 'pending'`),
])
export type RegistrationRow = typeof registrations.$inferSelect

export const merchLines = pgTable("merch_lines", {
  registrationId: partOf(() => registrations.id),
  itemId: uuid().notNull().references(() => merchItems.id),
  /** Empty for an item without sizes. */
  size: text().notNull(),
  qty: integer().notNull(),
  priceCents: integer().notNull(),
}, (line) => [
  primaryKey({ columns: [line.registrationId, line.itemId, line.size] }),
  check("merch_lines_positive", sql`${line.qty} > 0`),
  index("merch_lines_by_item").on(line.itemId),
])
