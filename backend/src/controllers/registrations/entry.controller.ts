import { isMinor } from "@racefinder/shared/rules/order"
import type { RegistrationChanges } from "@racefinder/shared/schemas/registration"
import { and, eq } from "drizzle-orm"
import type { Deps } from "../../core/deps"
import { conflict, invalid, Refusal } from "../../core/errors"
import { requireAthlete, roleInEntry } from "../../core/permissions/registrations"
import { requireCheckInPower } from "../../core/permissions/checkIn"
import { databaseFault } from "../../db/queries"
import type { UserRow } from "../../db/schema/accounts"
import { registrations } from "../../db/schema/registrations"
import { announceEntry } from "./announce"
import { type EntryView, readEntry } from "./views"

const ATHLETES_OWN = { goalSeconds: null, goalNote: null }
const KEPT_FROM_VOLUNTEERS = { birthDate: null, gender: null, emergencyContact: null, guardianName: null, paymentRef: null, discountCode: null, refund: null }

/** A director sees all but the goal. A volunteer at the check-in desk sees no personal details. */
export const showEntry = async (deps: Deps, user: UserRow, id: string): Promise<EntryView> => {
  const entry = await readEntry(deps, id)
  const role = await roleInEntry(deps.db, user, entry)
  if (role === "athlete") return entry
  if (role === "director") return { ...entry, ...ATHLETES_OWN }
  await requireCheckInPower(deps.db, user, entry.eventId, deps.clock.now())
  return { ...entry, ...ATHLETES_OWN, ...KEPT_FROM_VOLUNTEERS }
}

export const updateEntry = async (deps: Deps, user: UserRow, id: string, changes: RegistrationChanges): Promise<void> => {
  const { db } = deps
  const now = deps.clock.now()
  const { bib, ...own } = changes
  const entry = await showEntry(deps, user, id)
  if (Object.keys(changes).length === 0) return
  if (Object.keys(own).length > 0) await requireAthlete(db, user, entry)
  if (bib !== undefined) await requireCheckInPower(db, user, entry.eventId, now)
  if (own.showToFollowers && entry.birthDate && isMinor(entry.birthDate, now)) throw invalid({ showToFollowers: "A minor's races are never shown to followers" })

  const updated = await db.update(registrations).set(changes).where(and(eq(registrations.id, id), bib ? eq(registrations.status, "paid") : undefined)).returning()
    .catch((error: unknown) => {
      const taken = `Bib ${bib} belongs to another entrant.`
      throw databaseFault(error).constraint === "registrations_bib" ? new Refusal(409, "bib_taken", taken, { bib: taken }) : error
    })
  if (updated.length === 0) throw conflict("not_paid", "Only a paid entry can have a bib.")
  announceEntry(deps, db, entry)
}
