import type { Route } from "./route"

export const scheduleRoutes: Route[] = []
