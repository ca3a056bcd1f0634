import type { Route } from "./route"

export const calendarRoutes: Route[] = []
