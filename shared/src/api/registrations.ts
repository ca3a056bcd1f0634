import { acknowledgement, pageOf, pageQuery } from "../schemas/common"
import {
  checkoutState, paymentInput, paymentOutcome, paymentPage, paymentPageQuery, registration, registrationChanges, registrationInput, switchInput, switchOptions, waitingPlace,
} from "../schemas/registration"
import { endpoint } from "./endpoint"

export const registrationsApi = {
  hold: endpoint({
    method: "post", path: "/registrations", summary: "Hold a place, or change the order of your hold", access: "member",
    body: registrationInput, reply: registration, status: 201,
  }),
  pay: endpoint({ method: "post", path: "/registrations/:id/pay", summary: "Pay for an entry", access: "member", body: paymentInput, reply: paymentOutcome }),
  paymentPage: endpoint({
    method: "get", path: "/registrations/:id/payment-page", summary: "Find the gateway's card form", access: "member",
    query: paymentPageQuery, reply: paymentPage,
  }),
  read: endpoint({ method: "get", path: "/registrations/:id", summary: "Read an entry", access: "member", reply: registration }),
  update: endpoint({
    method: "patch", path: "/registrations/:id", summary: "Set a goal, sharing, the bib or details", access: "member",
    body: registrationChanges, reply: registration,
  }),
  refund: endpoint({ method: "post", path: "/registrations/:id/refund", summary: "Refund an entry in full", access: "member", reply: registration }),
  retryRefund: endpoint({ method: "post", path: "/registrations/:id/refund/retry", summary: "Try a failed refund again now", access: "member", reply: registration }),
  release: endpoint({ method: "delete", path: "/registrations/:id/hold", summary: "Give up your hold, unless it has been paid", access: "member", reply: registration }),
  cancel: endpoint({ method: "post", path: "/registrations/:id/cancel", summary: "Give up your hold or your entry", access: "member", reply: registration }),
  switchOptions: endpoint({ method: "get", path: "/registrations/:id/switch", summary: "Price a switch to each other distance", access: "member", reply: switchOptions }),
  switchDistance: endpoint({ method: "post", path: "/registrations/:id/switch", summary: "Switch distance", access: "member", body: switchInput, reply: paymentOutcome }),
  listOwn: endpoint({
    method: "get", path: "/users/me/registrations", summary: "List your entries, latest race first", access: "member",
    query: pageQuery, reply: pageOf(registration),
  }),
  checkout: endpoint({ method: "get", path: "/events/:id/checkout", summary: "Read your holds and waiting places at an event", access: "member", reply: checkoutState }),
  joinWaitingList: endpoint({ method: "put", path: "/distances/:id/waiting-list", summary: "Join a sold-out distance's waiting list", access: "member", reply: waitingPlace }),
  leaveWaitingList: endpoint({
    method: "delete", path: "/distances/:id/waiting-list", summary: "Leave the waiting list, or pass on an offer", access: "member",
    reply: acknowledgement,
  }),
}
