import type { Route } from "./route"

export const broadcastRoutes: Route[] = []
