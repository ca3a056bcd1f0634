import { greatCircleKm } from "@racefinder/shared/rules/geo"
import { id } from "@racefinder/shared/schemas/common"
import type { SearchQuery, SearchResults } from "@racefinder/shared/schemas/search"
import * as z from "zod"
import type { Deps } from "../../core/deps"
import { readCursor, toPage } from "../../core/paging"
import { toPerson } from "../../core/photos"
import { onlyRow, runStatement } from "../../db/queries"
import type { UserRow } from "../../db/schema/accounts"
import { pageStatement, type RaceRow } from "./pageStatement"
import { searchValues } from "./searchValues"

const sortKey = z.tuple([z.number(), z.number(), id])

export const searchRaces = async (deps: Deps, user: UserRow | null, query: SearchQuery): Promise<SearchResults> => {
  const { lat, lon, sort, limit, cursor } = query
  const statement = pageStatement(searchValues(query, user?.id, deps.clock.now()), sort, limit + 1, readCursor(sortKey, cursor))
  const { total, races } = onlyRow(await runStatement<{ total: number, races: RaceRow[] }>(deps.db, statement))
  const { items, nextCursor } = toPage(races, limit, (race) => [race.rank, race.start, race.id])
  return {
    total,
    nextCursor,
    items: items.map((race) => Object.assign(race, {
      distanceKm: lat === undefined || lon === undefined ? null : Math.round(greatCircleKm({ lat, lon }, race) * 1000) / 1000,
      friendCount: race.friends?.count ?? 0,
      friends: race.friends?.first?.map((friend) => toPerson(deps, friend)) ?? [],
    })),
  }
}
