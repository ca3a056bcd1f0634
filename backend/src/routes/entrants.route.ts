import type { Route } from "./route"

export const entrantRoutes: Route[] = []
