import { type Circle, EARTH_RADIUS_KM, radians } from "@racefinder/shared/rules/geo"
import { foldForSearch } from "@racefinder/shared/rules/text"
import type { SearchFilters } from "@racefinder/shared/schemas/search"
import { and, type SQL, sql } from "drizzle-orm"
import { entriesSharedWith } from "../../core/permissions/people"
import { placesLeft } from "../registrations/availability"
import { geohashRanges } from "./geohashRanges"

/** A search, with who asks and when. */
export interface Search extends SearchFilters {
  viewerId: string | null
  now: Date
}

const circleOf = ({ lat, lon, radiusKm }: SearchFilters): Circle | null => lat === undefined || lon === undefined ? null : { lat, lon, radiusKm }

/** For a query over `distances`: the fee of the latest price step that has begun. */
export const currentFee = (now: Date): SQL => sql`case when distances.price_steps = '[]' then distances.fee_cents else coalesce((
  select step."feeCents" from jsonb_to_recordset(distances.price_steps) step("from" timestamptz, "feeCents" int)
  where step."from" <= ${now.toISOString()} order by step."from" desc limit 1), distances.fee_cents) end`

const lengthRange = ({ minMeters, maxMeters }: Search): SQL | undefined => minMeters === undefined && maxMeters === undefined
  ? undefined
  : sql`int4range(${Math.ceil(minMeters ?? 0)}, ${maxMeters === undefined ? null : Math.floor(maxMeters) + 1})`

/** For a query over `distances`. One distance must meet it all: a free fun run does not make a half marathon free. */
export const fitsSearch = (search: Search): SQL => {
  const range = lengthRange(search)
  return and(
    range && sql`${range} @> distances.meters`,
    search.free ? sql`${currentFee(search.now)} = 0` : undefined,
    search.open ? sql`${placesLeft(search.now)} is distinct from 0 and distances.start_time > ${search.now.toISOString()}` : undefined,
  ) ?? sql`true`
}

/** For a query over `events`: 1 − cos of the angle from the centre, which grows with the distance. Unlike a squared sine it cannot underflow. */
export const versine = (search: Search): SQL => {
  const centre = circleOf(search)
  return centre
    ? sql`(1 - cosd(events.lat - ${centre.lat}) + ${Math.cos(radians(centre.lat))} * cosd(events.lat) * (1 - cosd(events.lon - ${centre.lon})))`
    : sql`0`
}

const conditionsOf = (search: Search): (SQL | undefined)[] => {
  const { type, from, to, upcoming = from === undefined, viewerId } = search
  const now = search.now.toISOString()
  const range = lengthRange(search)
  // Folding leaves only letters and digits, so nothing typed can act as a wildcard.
  const patterns = foldForSearch(search.q ?? "").split(" ").filter(Boolean).map((word) => `%${word}%`)
  return [
    sql`events.status = 'published'`,
    upcoming ? sql`events.last_start_at > ${now}` : undefined,
    from ? sql`events.start_date >= ${from}` : undefined,
    to ? sql`events.start_date <= ${to}` : undefined,
    type && sql`events.type = ${type}`,
    range && sql`${range} @> any(events.distance_meters)`,
    patterns.length > 0 ? sql`events.search_text like all(${sql.param(patterns)}::text[])` : undefined,
    search.open ? sql`events.registration_closes_at > ${now}` : undefined,
    search.friends ? viewerId ? sql`events.id in (select shared.event_id from ${entriesSharedWith(viewerId)} shared)` : sql`false` : undefined,
    search.open || search.free ? sql`exists (select 1 from distances where distances.event_id = events.id and ${fitsSearch(search)})` : undefined,
  ]
}

/** A subquery that gives these columns of `events` for every match. */
export const matchingEvents = (search: Search, columns: SQL): SQL => {
  const circle = circleOf(search)
  const filtered = sql`select ${columns} from events where ${and(...conditionsOf(search))}`
  if (!circle) return sql`(${filtered})`
  const { starts, ends } = geohashRanges(circle)
  // "offset 0" keeps the planner to one index scan for each range.
  return sql`(
    select found.* from unnest(${sql.param(starts)}::text[], ${sql.param(ends)}::text[]) cells(starts, ends), lateral (
      ${filtered} and events.geohash ~>=~ cells.starts and events.geohash ~<~ cells.ends
      and ${versine(search)} <= ${1 - Math.cos(circle.radiusKm / EARTH_RADIUS_KM)} offset 0
    ) found)`
}
