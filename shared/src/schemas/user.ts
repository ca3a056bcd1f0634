import * as z from "zod"
import { email, latitude, line, longitude, timestamp, timezone } from "./common"
import { notifPrefs } from "./notification"

export const units = z.enum(["km", "mi"])
export type Units = z.output<typeof units>

export const displayName = line(60)

// bcrypt ignores whatever follows the 72nd byte.
const MAX_PASSWORD_BYTES = 72
const byteLength = (value: string): number => encodeURI(value.replace(/[\ud800-\udfff]/gu, "\ufffd")).replace(/%../g, ".").length

export const newPassword = z.string().min(8).refine((value) => byteLength(value) <= MAX_PASSWORD_BYTES, "Use at most 72 bytes, which is 72 plain letters")

export const signUpInput = z.object({ email, password: newPassword, displayName })
export const signInInput = z.object({ email, password: z.string().min(1).max(200) })

/** What anyone may learn about a user. */
export const person = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
})
export type Person = z.output<typeof person>

/** The signed-in user's own record. */
export const account = person.extend({
  email: z.string(),
  emailConfirmed: z.boolean(),
  homeLat: z.number().nullable(),
  homeLon: z.number().nullable(),
  homeLabel: z.string().nullable(),
  units,
  timezone: z.string(),
  notifPrefs,
  approveFollowers: z.boolean(),
  profileCompleted: z.boolean(),
  isOperator: z.boolean(),
  /** Why races that this user owns cannot charge fees, or null when they can. */
  whyNoFees: z.string().nullable(),
  createdAt: timestamp,
  deletionRequestedAt: timestamp.nullable(),
})
export type Account = z.output<typeof account>

export const accountChanges = z.object({
  displayName,
  homeLat: latitude.nullable(),
  homeLon: longitude.nullable(),
  homeLabel: line(200).nullable(),
  units,
  timezone,
  notifPrefs,
  approveFollowers: z.boolean(),
  profileCompleted: z.literal(true),
}).partial()

export const signedIn = z.object({ token: z.string(), user: account })
export type SignedIn = z.output<typeof signedIn>
