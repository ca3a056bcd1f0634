import { eventsApi } from "@racefinder/shared/api/events"
import { readEvent } from "../controllers/events/eventDetail.controller"
import { route } from "./route"

export const eventRoutes = [
  route(eventsApi.read, ({ deps, user, params }) => readEvent(deps, user, params.id)),
]
