import { greatCircleKm } from "@racefinder/shared/rules/geo"
import { MAX_MAP_LATITUDE, type Pixel, project, worldWidth } from "@racefinder/shared/rules/mercator"
import type { Page } from "@racefinder/shared/schemas/common"
import type { EventType } from "@racefinder/shared/schemas/event"
import type { Cluster, ClusterQuery } from "@racefinder/shared/schemas/search"
import { sql } from "drizzle-orm"
import type { Deps } from "../../core/deps"
import { runStatement } from "../../db/queries"
import type { UserRow } from "../../db/schema/accounts"
import { matchingEvents } from "./matches"
import { searchBy } from "./search.controller"
import { toStatement } from "./statement"

/** In pixels: a marker's touch target, so that no two overlap. */
const SPACING = 46
/** Races just out of view are sent too, and slide in as the map is dragged. */
const OVERSCAN = 150

interface Cell extends Pixel {
  count: number
  type: EventType
  lat: number
  lon: number
  south: number
  north: number
  west: number
  east: number
}

/** Each cell joins the first fuller one that is too close to be drawn apart. */
const mergeCells = (cells: Cell[]): Cluster[] => {
  const merged: (Cluster & Pixel)[] = []
  for (const cell of cells) {
    let host = merged.find(({ x, y }) => Math.abs(x - cell.x) < SPACING && Math.abs(y - cell.y) < SPACING)
    if (!host) merged.push(host = { ...cell, count: 0, radiusKm: 0 })
    host.count += cell.count
    for (const lat of [cell.south, cell.north]) {
      for (const lon of [cell.west, cell.east]) host.radiusKm = Math.max(host.radiusKm, greatCircleKm(host, { lat, lon }))
    }
  }
  return merged
}

export const findClusters = async (deps: Deps, user: UserRow | null, query: ClusterQuery): Promise<Page<Cluster>> => {
  const world = worldWidth(query.zoom)
  const view = project({ lat: query.viewLat, lon: query.viewLon })
  const matches = matchingEvents(searchBy(deps, user, query), sql`events.lat, events.lon, events.type, (events.lon + 180) / 360 as x,
    0.5 - ln(tand((90 + greatest(${-MAX_MAP_LATITUDE}, least(${MAX_MAP_LATITUDE}, events.lat))) / 2)) / (2 * pi()) as y`)
  const cells = await runStatement<Cell>(deps.db, toStatement(sql`
    select count(*)::int as count, min(type) as type, avg(lat) as lat, avg(lon) as lon, avg(x) * ${world} as x, avg(y) * ${world} as y,
      min(lat) as south, max(lat) as north, min(lon) as west, max(lon) as east
    from ${matches} matches
    where abs(x - ${view.x} - round(x - ${view.x})) <= ${(query.width / 2 + OVERSCAN) / world} and abs(y - ${view.y}) <= ${(query.height / 2 + OVERSCAN) / world}
    group by floor(matches.x * ${world / SPACING}), floor(matches.y * ${world / SPACING})
    order by count desc, lat, lon`))
  return { items: mergeCells(cells), nextCursor: null }
}
