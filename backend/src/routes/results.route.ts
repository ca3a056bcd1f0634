import type { Route } from "./route"

export const resultRoutes: Route[] = []
