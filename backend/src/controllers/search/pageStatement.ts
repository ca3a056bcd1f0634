import type { RaceSummary, SearchSort } from "@racefinder/shared/schemas/search"
import { type SQL, sql } from "drizzle-orm"
import { entriesSharedWith } from "../../core/permissions/people"
import type { Statement } from "../../db/database"
import { slot } from "../../db/statement"
import { placesLeft } from "../registrations/availability"
import { currentFee, fitsSearch, given, matchingEvents, type SearchShape, versine } from "./matches"
import type { SearchValues } from "./searchValues"
import { type Shape, statementByShape } from "./statementByShape"

/** What the sort compares first, then the first start in seconds, then the id. */
export type SortKey = [rank: number, start: number, id: string]

export type StoredSummary = Omit<RaceSummary, "distanceKm" | "friends" | "friendCount">

export interface RaceRow {
  total: number
  rank: number
  start: number
  id: string
  lat: number
  lon: number
  /** A `StoredSummary` as JSON. */
  summary: string
  friends: { count: number, first: { id: string, displayName: string, photoId: string | null }[] } | null
}

/** An empty page still has a row for the total. */
export type PageRow = RaceRow | { total: number, id: null }

interface PageValues extends SearchValues {
  limit: number
  byNearness: boolean
  byPrice: boolean
  afterRank?: number
  afterStart?: number
  afterId?: string
}

const FRIENDS_SHOWN = sql.raw("3")
const VIEWER = given("viewerId")

// The colons are quoted, or pgbench would read ":MI" as a variable.
const isoText = (column: SQL): SQL => sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`

const distancesColumn = (has: SearchShape): SQL => sql`(
  select json_agg(listed) from (
    select distances.id, distances.name, distances.meters, ${isoText(sql`distances.start_time`)} as "startTime", distances.fee_cents as "feeCents",
      ${currentFee} as "currentFeeCents", distances.cap, distances.registered_count as "registeredCount",
      ${placesLeft(given("now"))} as "placesLeft", ${fitsSearch(has)} as "fitsSearch"
    from distances where distances.event_id = events.id order by distances.meters, distances.position
  ) listed) as distances`

const VISITOR_COLUMNS = sql`false as saved, false as entered`
const MEMBER_COLUMNS = sql`
  exists (select 1 from saves where saves.user_id = ${VIEWER} and saves.event_id = events.id) as saved,
  exists (select 1 from registrations own where own.user_id = ${VIEWER} and own.event_id = events.id and own.status = 'paid') as entered`

const FRIENDS = sql`(
  select json_build_object('count', count(*), 'first',
    (array_agg(json_build_object('id', users.id, 'displayName', users.display_name, 'photoId', users.photo_id) order by users.search_name))[1:${FRIENDS_SHOWN}])
  from shared join users on users.id = shared.user_id where shared.event_id = page.id having count(*) > 0)`

/** A subquery that gives the sort key of every match. */
const rankedMatches = (has: Shape<PageValues>): SQL => {
  const found = matchingEvents(has, sql`${has.byNearness ? versine : sql`0`}::float8 as rank, date_part('epoch', events.first_start_at) as start, events.id`)
  // A join, so that a search of the whole world reads the distances in one pass.
  return has.byPrice ? sql`(
    select min(${currentFee})::float8 as rank, race.start, race.id from ${found} race
    join distances on distances.event_id = race.id and ${fitsSearch(has)} group by race.id, race.start)` : found
}

const fillPage = statementByShape<PageValues>("search page", (has) => {
  const after = sql`where (rank, start, id) > (${slot("afterRank")}, ${slot("afterStart")}, ${slot("afterId")})`
  return sql`
    with matches as materialized ${rankedMatches(has)},
    page as materialized (select * from matches ${has.afterId && after} order by rank, start, id limit (select ${slot("limit")}::int))
    ${has.viewerId && sql`, shared as materialized ${entriesSharedWith(VIEWER)}`}
    select counted.total, listed.* from (select count(*)::int as total from matches) counted left join (
      select page.*, race.lat, race.lon, row_to_json(race)::text as summary, ${has.viewerId ? FRIENDS : sql`null`} as friends from page, lateral (
        select events.id, events.title, events.type, events.status,
          events.start_date as "startDate", events.timezone, events.lat, events.lon, events.place_label as "placeLabel", events.currency,
          ${isoText(sql`events.registration_closes_at`)} as "registrationClosesAt", ${distancesColumn(has)}, ${has.viewerId ? MEMBER_COLUMNS : VISITOR_COLUMNS}
        from events where events.id = page.id offset 0
      ) race) listed on true
    order by rank, start, id`
})

/** One round trip: the index alone gives the total and the page's ids, and only those rows are read in full. */
export const pageStatement = (values: SearchValues, sort: SearchSort, limit: number, after?: SortKey): Statement => {
  const [afterRank, afterStart, afterId] = after ?? []
  const { name, ...statement } = fillPage({ limit, byNearness: sort === "near", byPrice: sort === "price", afterRank, afterStart, afterId, ...values })
  // A search of the whole world is planned each time: a kept plan would look up every race's distances one by one.
  return { name: values.starts && name, ...statement }
}
