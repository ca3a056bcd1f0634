import { greatCircleKm } from "@racefinder/shared/rules/geo"
import { id } from "@racefinder/shared/schemas/common"
import type { SearchQuery, SearchResults } from "@racefinder/shared/schemas/search"
import * as z from "zod"
import type { Deps } from "../../core/deps"
import { JsonText } from "../../core/jsonText"
import { readCursor, toPage } from "../../core/paging"
import { toPerson } from "../../core/person"
import { onlyRow, runStatement } from "../../db/queries"
import type { UserRow } from "../../db/schema/accounts"
import { type PageRow, pageStatement, type StoredSummary } from "./pageStatement"
import { searchValues } from "./searchValues"

const sortKey = z.tuple([z.number(), z.number(), id])

export const searchRaces = async (deps: Deps, user: UserRow | null, query: SearchQuery): Promise<JsonText<SearchResults>> => {
  const { lat, lon, sort, limit, cursor } = query
  const statement = pageStatement(searchValues(query, user?.id, deps.clock.now()), sort, limit + 1, readCursor(sortKey, cursor))
  const rows = await runStatement<PageRow>(deps.db, statement)
  const { items, nextCursor } = toPage(rows.filter((row) => row.id !== null), limit, (race) => [race.rank, race.start, race.id])
  const races = items.map((race) => new JsonText<StoredSummary>(race.summary).with({
    distanceKm: lat === undefined || lon === undefined ? null : Math.round(greatCircleKm({ lat, lon }, race) * 1000) / 1000,
    friendCount: race.friends?.count ?? 0,
    friends: race.friends?.first.map((friend) => toPerson(deps, friend)) ?? [],
  }))
  return JsonText.listing("items", races).with({ nextCursor, total: onlyRow(rows).total })
}
