import { EARTH_RADIUS_KM } from "@racefinder/shared/rules/geo"
import { links } from "@racefinder/shared/rules/links"
import { discoverLink } from "@racefinder/shared/rules/searchAlerts"
import { formatCount } from "@racefinder/shared/rules/text"
import { formatDay } from "@racefinder/shared/rules/time"
import { type SQL, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps"
import { type NoticeRequest, notifyMany } from "../../core/notify"
import { isAnyOf, selectRows } from "../../db/queries"
import type { SearchAlertRow } from "../../db/schema/schedule"

/** One runner's matches: how many, the soonest of them, and one of the alerts that matched. */
interface Matches {
  userId: string
  count: number
  eventId: string
  title: string
  startDate: string
  placeLabel: string
  search: Omit<SearchAlertRow, "id" | "userId" | "createdAt">
}

// With both points on the unit sphere, comparing a pair takes three products and no trigonometry.
const ON_SPHERE = sql`cosd(lat) * cosd(lon) as x, cosd(lat) * sind(lon) as y, sind(lat) as z`
const REACH = sql`radius_km / ${sql.raw(String(EARTH_RADIUS_KM))}`

/**
 * Races and alerts meet in bands of one degree of latitude, which needs no care at the poles or the date line.
 * The planner has no statistics on races that were imported a moment ago, so CASE and the lateral look-ups fix the order of work.
 */
const matchesFor = (eventIds: string[], now: Date): SQL => sql`
  with race as materialized (
    select id, type, start_date, distance_meters, floor(lat)::int as band, ${ON_SPHERE},
      (row_number() over (order by first_start_at, id))::int as rank,
      array(select user_id from co_directors where event_id = events.id) || owner_id as directors
    from events where ${isAnyOf(sql`id`, eventIds)} and status = 'published' and last_start_at > ${now.toISOString()}
  ), alert as materialized (
    select id, user_id, type, min_meters, max_meters, from_date, to_date, ${ON_SPHERE}, cos(${REACH}) as nearness,
      generate_series(floor(lat - degrees(${REACH}))::int, floor(lat + degrees(${REACH}))::int) as band
    from search_alerts where lat between (select min(band) - 5 from race) and (select max(band) + 6 from race)
  ), found as (
    select alert.user_id, count(distinct race.rank)::int as count, min(race.rank) as soonest, min(alert.id::text)::uuid as alert_id
    from alert join race on race.band = alert.band
    where case when alert.x * race.x + alert.y * race.y + alert.z * race.z >= alert.nearness then
      (alert.type is null or alert.type = race.type)
      and race.start_date between coalesce(alert.from_date, '-infinity') and coalesce(alert.to_date, 'infinity')
      and alert.user_id <> all(race.directors)
      and int4range(alert.min_meters, alert.max_meters, '[]') @> any(race.distance_meters) end
    group by alert.user_id
  )
  select found.user_id as "userId", found.count, e.id as "eventId", e.title, e.start_date::text as "startDate", e.place_label as "placeLabel",
    json_build_object('placeLabel', a.place_label, 'lat', a.lat, 'lon', a.lon, 'radiusKm', a.radius_km, 'type', a.type,
      'minMeters', a.min_meters, 'maxMeters', a.max_meters, 'from', a.from_date, 'to', a.to_date) as search
  from found, lateral (select * from events where id = (array(select id from race order by rank))[found.soonest] limit 1) e,
    lateral (select * from search_alerts where id = found.alert_id limit 1) a`

const DIGEST_TITLE = "{count} new races match your alerts"

const toRequest = ({ userId, count, eventId, title, startDate, placeLabel, search }: Matches): NoticeRequest => {
  const whenAndWhere = `${formatDay(startDate)}, ${placeLabel}`
  const digest = { body: `Among them ${title}, ${whenAndWhere}.`, link: discoverLink(search) }
  const words = count === 1
    ? { title: `New race: ${title}`, body: whenAndWhere, link: links.event(eventId), eventId }
    : { title: DIGEST_TITLE.replace("{count}", formatCount(count)), ...digest }
  return {
    audience: { kind: "users", userIds: [userId] },
    // A group's wording is looked up by the key, and this one holds the runner's own place.
    notice: { ...words, category: "newRace", key: `newRace:${eventId}:${userId}`, group: { key: "newRaces", title: DIGEST_TITLE, count, ...digest } },
  }
}

/** One notice for each runner, however many of the races match however many of their alerts. */
export const announceNewRaces = async (deps: Deps, eventIds: string[]): Promise<void> => {
  const matches = await selectRows<Matches>(deps.db, matchesFor(eventIds, deps.clock.now()))
  await deps.db.transaction((tx) => notifyMany(deps, tx, matches.map(toRequest)))
}
