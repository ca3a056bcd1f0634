import { type SQL, sql } from "drizzle-orm"
import { subquery } from "../../db/queries"
import { distances, merchItems } from "../../db/schema/events"

const holdIsLive = (now: Date): SQL => sql`held.status = 'pending' and held.hold_expires_at > ${now.toISOString()}`

/** For a query over `distances`: cap − paid − live holds, or null without a cap. */
export const placesLeft = (now: Date): SQL<number | null> => subquery(sql`
  case when ${distances.cap} is not null then greatest(0, ${distances.cap} - ${distances.registeredCount}
    - (select count(*)::int from registrations held where held.distance_id = ${distances.id} and ${holdIsLive(now)})) end`)

/** For a query over `merchItems`: the stock that no checkout holds. */
export const merchAvailable = (now: Date): SQL<number> => subquery(sql`
  greatest(0, ${merchItems.stock} - (select coalesce(sum(line.qty), 0)::int from merch_lines line
    join registrations held on held.id = line.registration_id where line.item_id = ${merchItems.id} and ${holdIsLive(now)}))`)
