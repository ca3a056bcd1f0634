import { searchApi } from "@racefinder/shared/api/search"
import { findClusters } from "../controllers/search/clusters.controller"
import { searchRaces } from "../controllers/search/search.controller"
import { busiestPlace } from "../controllers/search/start.controller"
import { findWidenings } from "../controllers/search/widenings.controller"
import { route } from "./route"

export const searchRoutes = [
  route(searchApi.races, ({ deps, user, query }) => searchRaces(deps, user, query)),
  route(searchApi.clusters, ({ deps, user, query }) => findClusters(deps, user, query)),
  route(searchApi.widenings, ({ deps, user, query }) => findWidenings(deps, user, query)),
  route(searchApi.start, async ({ deps }) => ({ place: await busiestPlace(deps) })),
]
