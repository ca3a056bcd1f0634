import type { RaceSummary, SearchSort } from "@racefinder/shared/schemas/search"
import { type SQL, sql } from "drizzle-orm"
import { entriesSharedWith } from "../../core/permissions/people"
import type { Statement } from "../../db/database"
import { placesLeft } from "../registrations/availability"
import { currentFee, fitsSearch, matchingEvents, type Search, versine } from "./matches"
import { toStatement } from "./statement"

/** What the sort compares first, then the first start in seconds, then the id. */
export type SortKey = [rank: number, start: number, id: string]

export interface RaceRow extends Omit<RaceSummary, "distanceKm" | "friends" | "friendCount"> {
  sortKey: SortKey
  friends: { count: number, first: { id: string, displayName: string, photoId: string | null }[] | null } | null
}

const FRIENDS_SHOWN = sql.raw("3")

// The colons are quoted, or pgbench would read ":MI" as a variable.
const isoText = (column: SQL): SQL => sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`

const rankOf = (search: Search, sort: SearchSort): SQL => {
  if (sort === "near") return versine(search)
  return sort === "price" ? sql`(select min(${currentFee(search.now)}) from distances where distances.event_id = events.id and ${fitsSearch(search)})` : sql`0`
}

const distancesColumn = (search: Search): SQL => sql`(
  select json_agg(listed) from (
    select distances.id, distances.name, distances.meters, ${isoText(sql`distances.start_time`)} as "startTime", distances.fee_cents as "feeCents",
      ${currentFee(search.now)} as "currentFeeCents", distances.cap, distances.registered_count as "registeredCount",
      ${placesLeft(search.now)} as "placesLeft", ${fitsSearch(search)} as "fitsSearch"
    from distances where distances.event_id = events.id order by distances.meters, distances.position
  ) listed) as distances`

const viewerColumns = (viewerId: string | null): SQL => viewerId === null ? sql`false as saved, false as entered, null as friends` : sql`
  exists (select 1 from saves where saves.user_id = ${viewerId} and saves.event_id = events.id) as saved,
  exists (select 1 from registrations own where own.user_id = ${viewerId} and own.event_id = events.id and own.status = 'paid') as entered,
  (select json_build_object('count', count(*), 'first',
      (array_agg(json_build_object('id', users.id, 'displayName', users.display_name, 'photoId', users.photo_id) order by users.search_name))[1:${FRIENDS_SHOWN}])
    from shared join users on users.id = shared.user_id where shared.event_id = events.id) as friends`

/** One round trip: the index alone gives the total and the page's ids, and only those rows are read in full. */
export const pageStatement = (search: Search, sort: SearchSort, limit: number, after?: SortKey): Required<Statement> => toStatement(sql`
  with matches as materialized ${matchingEvents(search, sql`${rankOf(search, sort)}::float8 as rank, date_part('epoch', events.first_start_at) as start, events.id`)},
  page as materialized (
    select * from matches ${after && sql`where (rank, start, id) > (${after[0]}, ${after[1]}, ${after[2]})`} order by rank, start, id limit ${limit}
  ) ${search.viewerId === null ? undefined : sql`, shared as materialized ${entriesSharedWith(search.viewerId)}`}
  select (select count(*)::int from matches) as total, (
    select coalesce(json_agg(race order by page.rank, page.start, page.id), '[]') from page, lateral (
      select json_build_array(page.rank, page.start, page.id) as "sortKey", events.id, events.title, events.type, events.status,
        events.start_date as "startDate", events.timezone, events.lat, events.lon, events.place_label as "placeLabel", events.currency,
        ${isoText(sql`events.registration_closes_at`)} as "registrationClosesAt", ${distancesColumn(search)}, ${viewerColumns(search.viewerId)}
      from events where events.id = page.id offset 0
    ) race) as races`)
