import { NOTIFICATION_CATEGORIES } from "@racefinder/shared/schemas/notification"
import { bigint, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core"
import { moment, partOf } from "../columns"
import { users } from "./accounts"

export const notifications = pgTable("notifications", {
  id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
  userId: partOf(() => users.id),
  /** The occasion. With the user it makes a repeat harmless. */
  key: text().notNull(),
  category: text({ enum: NOTIFICATION_CATEGORIES }).notNull(),
  title: text().notNull(),
  body: text().notNull(),
  link: text().notNull(),
  eventId: uuid(),
  actorId: uuid(),
  createdAt: moment().notNull(),
  readAt: moment(),
}, (row) => [uniqueIndex("notifications_once").on(row.key, row.userId), index("notifications_by_user").on(row.userId, row.id)])
