import * as z from "zod"

export const NOTIFICATION_CATEGORIES = ["newRace", "friend", "schedule", "reminder", "director", "volunteer", "board", "chat"] as const
export const notificationCategory = z.enum(NOTIFICATION_CATEGORIES)
export type NotificationCategory = z.output<typeof notificationCategory>

/** A category that is left out is on. */
export const notifPrefs = z.partialRecord(notificationCategory, z.boolean())
export type NotifPrefs = z.output<typeof notifPrefs>
