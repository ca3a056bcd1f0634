import type { Route } from "./route"

export const searchAlertRoutes: Route[] = []
