import * as z from "zod"
import { acknowledgement, pageOf } from "../schemas/common"
import { counter, message } from "../schemas/message"
import {
  acknowledgementPage, acknowledgementsQuery, boardAttention, boardAudiences, boardQuery, boardSummary, boardThreadInput, searchHit, searchQuery, thread, threadChanges,
} from "../schemas/thread"
import { endpoint } from "./endpoint"

export const boardApi = {
  mine: endpoint({ method: "get", path: "/users/me/boards", summary: "List the boards of the current races that you crew", access: "member", reply: pageOf(boardSummary) }),
  threads: endpoint({
    method: "get", path: "/events/:id/board/threads", summary: "List a board's threads, the most pressing first", access: "member",
    query: boardQuery, reply: pageOf(thread.partial({ memberIds: true })),
  }),
  start: endpoint({
    method: "post", path: "/events/:id/board/threads", summary: "Start a discussion, an announcement or a problem report", access: "member",
    body: boardThreadInput, reply: thread, status: 201,
  }),
  audiences: endpoint({ method: "get", path: "/events/:id/board/audiences", summary: "List the audiences that you may write to", access: "member", reply: boardAudiences }),
  search: endpoint({
    method: "get", path: "/events/:id/board/search", summary: "Search a board's titles and messages", access: "member",
    query: searchQuery, reply: pageOf(searchHit),
  }),
  attention: endpoint({
    method: "get", path: "/events/:id/board/attention", summary: "Sum up open problems and unacknowledged announcements", access: "member",
    reply: boardAttention,
  }),
  change: endpoint({ method: "patch", path: "/threads/:id", summary: "Pin or lock a thread, or change its audience", access: "member", body: threadChanges, reply: thread }),
  remove: endpoint({ method: "delete", path: "/threads/:id", summary: "Delete a board thread", access: "member", reply: acknowledgement }),
  hide: endpoint({ method: "put", path: "/messages/:id/hidden", summary: "Hide a message on a board", access: "member", reply: message }),
  unhide: endpoint({ method: "delete", path: "/messages/:id/hidden", summary: "Show a hidden message again", access: "member", reply: message }),
  acknowledge: endpoint({
    method: "post", path: "/threads/:id/acknowledgements", summary: "Acknowledge an announcement", access: "member",
    body: z.object({ round: counter.optional() }), reply: thread,
  }),
  acknowledgements: endpoint({
    method: "get", path: "/threads/:id/acknowledgements", summary: "List who is missing, or who has acknowledged", access: "member",
    query: acknowledgementsQuery, reply: acknowledgementPage,
  }),
  nudge: endpoint({
    method: "post", path: "/threads/:id/nudge", summary: "Remind those who have not acknowledged", access: "member",
    reply: z.object({ recipientCount: z.int() }),
  }),
  claim: endpoint({ method: "post", path: "/threads/:id/claim", summary: "Claim a problem", access: "member", reply: thread }),
  release: endpoint({ method: "post", path: "/threads/:id/release", summary: "Give up the claim on a problem", access: "member", reply: thread }),
  resolve: endpoint({ method: "post", path: "/threads/:id/resolve", summary: "Resolve a problem", access: "member", reply: thread }),
  reopen: endpoint({ method: "post", path: "/threads/:id/reopen", summary: "Reopen a problem", access: "member", reply: thread }),
}
