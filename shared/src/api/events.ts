import { eventDetail } from "../schemas/event"
import { endpoint } from "./endpoint"

export const eventsApi = {
  read: endpoint({ method: "get", path: "/events/:id", summary: "Read an event", access: "public", reply: eventDetail }),
}
