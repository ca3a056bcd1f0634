import { acknowledgement, pageOf } from "../schemas/common"
import { dashboardQuery, directedEvent, eventSetup } from "../schemas/directing"
import { distance, eventDetail } from "../schemas/event"
import { importOptions, importOutcome, importPreview, importQuery, MAX_IMPORT_BYTES } from "../schemas/eventImport"
import { cancellation, distanceChanges, duplication, eventChanges, eventInput, handover } from "../schemas/eventInput"
import { endpoint } from "./endpoint"

export const directingApi = {
  list: endpoint({ method: "get", path: "/users/me/events", summary: "List the events that you direct", access: "member", query: dashboardQuery, reply: pageOf(directedEvent) }),
  setup: endpoint({ method: "get", path: "/events/:id/setup", summary: "Read an event as its director", access: "member", reply: eventSetup }),
  create: endpoint({ method: "post", path: "/events", summary: "Create a draft", access: "member", body: eventInput, reply: eventDetail, status: 201 }),
  update: endpoint({ method: "patch", path: "/events/:id", summary: "Change an event", access: "member", body: eventChanges, reply: eventDetail }),
  updateDistance: endpoint({ method: "patch", path: "/distances/:id", summary: "Change a distance", access: "member", body: distanceChanges, reply: distance }),
  publish: endpoint({ method: "post", path: "/events/:id/publish", summary: "Publish a draft", access: "member", reply: eventDetail }),
  cancel: endpoint({ method: "post", path: "/events/:id/cancel", summary: "Cancel an event and refund its entries", access: "member", body: cancellation, reply: eventDetail }),
  remove: endpoint({ method: "delete", path: "/events/:id", summary: "Delete a draft", access: "member", reply: acknowledgement }),
  duplicate: endpoint({
    method: "post", path: "/events/:id/duplicate", summary: "Copy an event to another date", access: "member",
    body: duplication, reply: eventDetail, status: 201,
  }),
  handOver: endpoint({ method: "post", path: "/events/:id/handover", summary: "Make a co-director the owner", access: "member", body: handover, reply: eventDetail }),
  stepDown: endpoint({ method: "delete", path: "/events/:id/co-directors/me", summary: "Stop co-directing an event", access: "member", reply: acknowledgement }),
  importTemplate: endpoint({ method: "get", path: "/events/import/template", summary: "Download a sample spreadsheet", access: "public", reply: "file" }),
  previewImport: endpoint({
    method: "post", path: "/events/import/preview", summary: "See what an import would create", access: "member",
    upload: { maxBytes: MAX_IMPORT_BYTES }, body: importOptions, reply: importPreview,
  }),
  import: endpoint({
    method: "post", path: "/events/import", summary: "Create events from a CSV or xlsx file", access: "member",
    query: importQuery, upload: { maxBytes: MAX_IMPORT_BYTES }, body: importOptions, reply: importOutcome,
  }),
}
