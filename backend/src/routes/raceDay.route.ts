import type { Route } from "./route"

export const raceDayRoutes: Route[] = []
