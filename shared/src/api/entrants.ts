import { acknowledgement, pageOf, pageQuery } from "../schemas/common"
import {
  bibNumbering, discountCode, discountCodeInput, entrant, entrantFilter, entrantPage, entrantQuery, entryTotals, handEntryInput, numberedBibs, waiter,
} from "../schemas/entrant"
import { endpoint } from "./endpoint"

export const entrantsApi = {
  list: endpoint({ method: "get", path: "/events/:id/entrants", summary: "List entrants by name", access: "member", query: entrantQuery, reply: entrantPage }),
  add: endpoint({ method: "post", path: "/events/:id/entrants", summary: "Add a cash or free entry", access: "member", body: handEntryInput, reply: entrant, status: 201 }),
  numberBibs: endpoint({ method: "post", path: "/events/:id/bibs", summary: "Give entrants their bibs, in order of name", access: "member", body: bibNumbering, reply: numberedBibs }),
  exportCsv: endpoint({ method: "get", path: "/events/:id/entrants.csv", summary: "Export entrants", access: "member", query: entrantFilter, reply: "file" }),
  totals: endpoint({ method: "get", path: "/events/:id/entry-totals", summary: "Total the money, sizes and entries by day", access: "member", reply: entryTotals }),
  listWaiters: endpoint({ method: "get", path: "/events/:id/waiting-list", summary: "List who waits for a place", access: "member", query: pageQuery, reply: pageOf(waiter) }),
  listCodes: endpoint({ method: "get", path: "/events/:id/discount-codes", summary: "List discount codes", access: "member", query: pageQuery, reply: pageOf(discountCode) }),
  createCode: endpoint({
    method: "post", path: "/events/:id/discount-codes", summary: "Create a discount code", access: "member",
    body: discountCodeInput, reply: discountCode, status: 201,
  }),
  endCode: endpoint({ method: "delete", path: "/events/:id/discount-codes/:codeId", summary: "End a discount code", access: "member", reply: acknowledgement }),
}
