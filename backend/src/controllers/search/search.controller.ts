import { greatCircleKm } from "@racefinder/shared/rules/geo"
import { id } from "@racefinder/shared/schemas/common"
import type { SearchFilters, SearchQuery, SearchResults } from "@racefinder/shared/schemas/search"
import * as z from "zod"
import type { Deps } from "../../core/deps"
import { readCursor, toPage } from "../../core/paging"
import { toPerson } from "../../core/photos"
import { onlyRow, runStatement } from "../../db/queries"
import type { UserRow } from "../../db/schema/accounts"
import type { Search } from "./matches"
import { pageStatement, type RaceRow } from "./pageStatement"

const sortKey = z.tuple([z.number(), z.number(), id])

export const searchBy = ({ clock }: Deps, user: UserRow | null, filters: SearchFilters): Search => ({ ...filters, viewerId: user?.id ?? null, now: clock.now() })

export const searchRaces = async (deps: Deps, user: UserRow | null, query: SearchQuery): Promise<SearchResults> => {
  const { lat, lon, sort, limit, cursor } = query
  const statement = pageStatement(searchBy(deps, user, query), sort, limit + 1, readCursor(sortKey, cursor))
  const { total, races } = onlyRow(await runStatement<{ total: number, races: RaceRow[] }>(deps.db, statement))
  const { items, nextCursor } = toPage(races, limit, (race) => race.sortKey)
  return {
    total,
    nextCursor,
    items: items.map((race) => ({
      ...race,
      distanceKm: lat === undefined || lon === undefined ? null : Math.round(greatCircleKm({ lat, lon }, race) * 1000) / 1000,
      friendCount: race.friends?.count ?? 0,
      friends: race.friends?.first?.map((friend) => toPerson(deps, friend)) ?? [],
    })),
  }
}
