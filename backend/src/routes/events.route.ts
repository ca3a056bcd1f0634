import { eventsApi } from "@racefinder/shared/api/events"
import { readEvent } from "../controllers/events/eventDetail.controller"
import { saveEvent, unsaveEvent } from "../controllers/events/saves.controller"
import { route } from "./route"

export const eventRoutes = [
  route(eventsApi.read, ({ deps, user, params }) => readEvent(deps, user, params.id)),
  route(eventsApi.save, ({ deps, user, params }) => saveEvent(deps, user, params.id)),
  route(eventsApi.unsave, ({ deps, user, params }) => unsaveEvent(deps, user, params.id)),
]
