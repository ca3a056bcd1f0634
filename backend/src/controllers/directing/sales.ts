import { type SQL, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { selectRows } from "../../db/queries"

export interface PartSales {
  /** Someone has paid for it, even if they got their money back. */
  bought: boolean
  /** How many are in checkouts now. */
  held: number
}

export interface Sales {
  /** By the id of a distance or a merchandise item. */
  of(partId: string): PartSales
  boughtIds: string[]
  /** Money has been taken, or is about to be. */
  involvesMoney: boolean
}

const UNSOLD: PartSales = { bought: false, held: 0 }

export const NO_SALES: Sales = { of: () => UNSOLD, boughtIds: [], involvesMoney: false }

export const readSales = async (db: Db, eventId: string, now: Date): Promise<Sales> => {
  const isHeld: SQL = sql`(r.status = 'pending' and r.hold_expires_at > ${now.toISOString()})`
  const wasBought: SQL = sql`(r.paid_at is not null or r.status in ('paid', 'refunded'))`
  const parts = await selectRows<PartSales & { id: string, money: boolean }>(db, sql`
    select part.id, bool_or(${wasBought}) as bought, coalesce(sum(part.qty) filter (where ${isHeld}), 0)::int as held,
      bool_or(r.amount_cents > 0) as money
    from registrations r
    cross join lateral (select r.distance_id as id, 1 as qty union all select item_id, qty from merch_lines where registration_id = r.id) part
    where r.event_id = ${eventId} and (${wasBought} or ${isHeld})
    group by part.id`)
  return {
    of: (partId) => parts.find((part) => part.id === partId) ?? UNSOLD,
    boughtIds: parts.filter((part) => part.bought).map((part) => part.id),
    involvesMoney: parts.some((part) => part.money),
  }
}
