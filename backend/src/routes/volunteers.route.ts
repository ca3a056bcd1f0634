import type { Route } from "./route"

export const volunteerRoutes: Route[] = []
