import * as z from "zod"
import { acknowledgement, id, pageOf, pageQuery } from "../schemas/common"
import { assignmentStatus, changedShift, coverage, crewLink, earlierPlan, joinOutcome, movedShifts, rosterEntry, rosterQuery, shift, shiftPage } from "../schemas/shift"
import {
  invitationInput, joinInput, linkToken, markInput, moveShiftsInput, moveVolunteerInput, shiftChanges, shiftInput, shiftSeriesInput,
} from "../schemas/shiftInput"
import { person } from "../schemas/user"
import { endpoint } from "./endpoint"

const count = z.object({ count: z.int() })
const oneShift = { shiftId: id.optional() }

export const volunteersApi = {
  listShifts: endpoint({
    method: "get", path: "/events/:id/shifts", summary: "List the shifts that you may see", access: "public",
    query: pageQuery.extend({ link: linkToken.optional() }), reply: shiftPage,
  }),
  readShift: endpoint({ method: "get", path: "/shifts/:id", summary: "Read a shift", access: "member", reply: shift }),
  myShifts: endpoint({
    method: "get", path: "/users/me/shifts", summary: "List the shifts that you serve, lead or wait for", access: "member",
    query: pageQuery, reply: pageOf(shift),
  }),

  createShift: endpoint({ method: "post", path: "/events/:id/shifts", summary: "Add a shift", access: "member", body: shiftInput, reply: shift, status: 201 }),
  createSeries: endpoint({
    method: "post", path: "/events/:id/shifts/series", summary: "Add shifts back to back", access: "member",
    body: shiftSeriesInput, reply: count, status: 201,
  }),
  earlierPlans: endpoint({
    method: "get", path: "/events/:id/shifts/sources", summary: "List your other events that have shifts", access: "member",
    query: pageQuery, reply: pageOf(earlierPlan),
  }),
  copyPlan: endpoint({
    method: "post", path: "/events/:id/shifts/copy", summary: "Copy another event's shifts, without their people", access: "member",
    body: z.object({ fromEventId: id }), reply: count, status: 201,
  }),
  moveShifts: endpoint({
    method: "post", path: "/events/:id/shifts/move", summary: "Move every shift that has not ended", access: "member",
    body: moveShiftsInput, reply: movedShifts,
  }),
  updateShift: endpoint({ method: "patch", path: "/shifts/:id", summary: "Change a shift", access: "member", body: shiftChanges, reply: changedShift }),
  cancelShift: endpoint({ method: "delete", path: "/shifts/:id", summary: "Cancel a shift", access: "member", reply: acknowledgement }),

  join: endpoint({ method: "post", path: "/shifts/:id/join", summary: "Join a shift, or accept an invitation to it", access: "member", body: joinInput, reply: joinOutcome }),
  arrive: endpoint({ method: "post", path: "/shifts/:id/arrive", summary: "Say that you are at your shift", access: "member", reply: acknowledgement }),
  leave: endpoint({
    method: "delete", path: "/shifts/:id/assignments/:userId", summary: "Decline or drop out, or take someone off a shift", access: "member",
    reply: acknowledgement,
  }),
  stepDown: endpoint({ method: "delete", path: "/shifts/:id/lead", summary: "Stop leading a shift", access: "member", reply: acknowledgement }),
  mark: endpoint({
    method: "patch", path: "/shifts/:id/assignments/:userId", summary: "Answer a request, or mark an arrival or a no-show", access: "member",
    body: markInput, reply: z.object({ status: assignmentStatus }),
  }),
  moveVolunteer: endpoint({
    method: "post", path: "/shifts/:id/assignments/:userId/move", summary: "Move someone to another shift", access: "member",
    body: moveVolunteerInput, reply: acknowledgement,
  }),
  removeFromCrew: endpoint({ method: "delete", path: "/events/:id/crew/:userId", summary: "Take someone off every shift", access: "member", reply: acknowledgement }),

  invite: endpoint({
    method: "post", path: "/shifts/:id/invitations", summary: "Invite users and email addresses", access: "member",
    body: invitationInput, reply: z.object({ invited: z.int(), skipped: z.int() }),
  }),
  freeCrew: endpoint({
    method: "get", path: "/shifts/:id/free-crew", summary: "Count and name the crew who are free for a shift", access: "member",
    reply: count.extend({ first: z.array(person) }),
  }),
  askForHelp: endpoint({ method: "post", path: "/shifts/:id/help", summary: "Ask the free crew to fill a gap", access: "member", reply: count }),
  listLinks: endpoint({
    method: "get", path: "/events/:id/crew-links", summary: "List sign-up links and invitations by mail", access: "member",
    query: pageQuery.extend(oneShift), reply: pageOf(crewLink),
  }),
  createLink: endpoint({
    method: "post", path: "/events/:id/crew-links", summary: "Get the sign-up link of a shift, or of all shifts", access: "member",
    body: z.object(oneShift), reply: crewLink,
  }),
  revokeLink: endpoint({ method: "delete", path: "/crew-links/:id", summary: "Revoke a link or an invitation by mail", access: "member", reply: acknowledgement }),

  coverage: endpoint({ method: "get", path: "/events/:id/coverage", summary: "Total the shifts that you manage", access: "member", reply: coverage }),
  roster: endpoint({
    method: "get", path: "/events/:id/roster", summary: "Search the people on the shifts that you manage", access: "member",
    query: rosterQuery, reply: pageOf(rosterEntry).extend({ total: z.int() }),
  }),
  exportRoster: endpoint({ method: "get", path: "/events/:id/roster.csv", summary: "Download the roster", access: "member", reply: "file" }),
}
