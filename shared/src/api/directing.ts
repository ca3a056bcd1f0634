import { eventDetail } from "../schemas/event"
import { eventInput } from "../schemas/eventInput"
import { endpoint } from "./endpoint"

export const directingApi = {
  create: endpoint({ method: "post", path: "/events", summary: "Create a draft", access: "member", body: eventInput, reply: eventDetail, status: 201 }),
  publish: endpoint({ method: "post", path: "/events/:id/publish", summary: "Publish a draft", access: "member", reply: eventDetail }),
}
