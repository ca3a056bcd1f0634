import type { Route } from "./route"

export const threadRoutes: Route[] = []
