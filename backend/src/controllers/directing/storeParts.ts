import { and, eq, inArray, isNull, or, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { isAnyOf } from "../../db/queries"
import { distances, merchItems } from "../../db/schema/events"
import { payments } from "../../db/schema/payments"
import { merchLines, registrations } from "../../db/schema/registrations"
import type { EventParts } from "./eventParts"
import { removedFrom } from "./planParts"

/** Adds and overwrites rows. The counts that checkouts keep are safe, because the rows are locked or new. */
export const upsertParts = async (tx: Db, parts: EventParts): Promise<void> => {
  const shared = { position: sql`excluded.position`, name: sql`excluded.name` }
  await tx.insert(distances).values(parts.distances).onConflictDoUpdate({
    target: distances.id,
    set: { ...shared, meters: sql`excluded.meters`, startTime: sql`excluded.start_time`, feeCents: sql`excluded.fee_cents`, priceSteps: sql`excluded.price_steps`, cap: sql`excluded.cap` },
  })
  if (parts.merchItems.length === 0) return
  await tx.insert(merchItems).values(parts.merchItems).onConflictDoUpdate({
    target: merchItems.id,
    set: { ...shared, priceCents: sql`excluded.price_cents`, sizes: sql`excluded.sizes`, stock: sql`excluded.stock` },
  })
}

/** Removes what the plan leaves out, along with the abandoned checkouts that name it. */
export const deleteRemovedParts = async (tx: Db, eventId: string, before: EventParts, after: EventParts): Promise<void> => {
  const distanceIds = removedFrom(before.distances, after.distances).map(({ id }) => id)
  const itemIds = removedFrom(before.merchItems, after.merchItems).map(({ id }) => id)
  if (distanceIds.length + itemIds.length === 0) return
  const ordersItem = sql`${registrations.id} in (select ${merchLines.registrationId} from ${merchLines} where ${isAnyOf(merchLines.itemId, itemIds)})`
  const isAbandoned = and(eq(registrations.eventId, eventId), isNull(registrations.paidAt), or(isAnyOf(registrations.distanceId, distanceIds), ordersItem))
  const tookNoMoney = inArray(payments.status, ["declined", "abandoned"])
  await tx.delete(payments).where(and(tookNoMoney, inArray(payments.registrationId, tx.select({ id: registrations.id }).from(registrations).where(isAbandoned))))
  await tx.delete(registrations).where(isAbandoned)
  await tx.delete(distances).where(isAnyOf(distances.id, distanceIds))
  await tx.delete(merchItems).where(isAnyOf(merchItems.id, itemIds))
}

/** A lapsed checkout can still be paid, which must not happen at a price in the old currency. */
export const dropLapsedCheckouts = async (tx: Db, eventId: string): Promise<void> => {
  await tx.update(registrations).set({ status: "cancelled" })
    .where(and(eq(registrations.eventId, eventId), eq(registrations.status, "pending"), sql`${registrations.amountCents} > 0`))
}
