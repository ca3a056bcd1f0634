import type { Route } from "./route"

export const discoverRoutes: Route[] = []
