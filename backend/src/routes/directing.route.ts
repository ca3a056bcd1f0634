import { directingApi } from "@racefinder/shared/api/directing"
import { createEvent } from "../controllers/directing/create.controller"
import { publishEvent } from "../controllers/directing/lifecycle.controller"
import { readEvent } from "../controllers/events/eventDetail.controller"
import { route } from "./route"

export const directingRoutes = [
  route(directingApi.create, async ({ deps, user, body }) => readEvent(deps, user, await createEvent(deps, user, body))),
  route(directingApi.publish, async ({ deps, user, params }) => {
    await publishEvent(deps, user, params.id)
    return readEvent(deps, user, params.id)
  }),
]
