import * as z from "zod"
import { acknowledgement, id, pageOf } from "../schemas/common"
import { deletionOutlook } from "../schemas/deletion"
import { feeApplicant, feeApplicantQuery } from "../schemas/feeApproval"
import { purchase } from "../schemas/purchase"
import {
  account, accountChanges, emailChange, mailedToken, passwordChange, passwordReset, providerCode, resetRequest, signedIn, signInInput, signInProvider, signUpInput,
} from "../schemas/user"
import { endpoint } from "./endpoint"

export const accountsApi = {
  signUp: endpoint({ method: "post", path: "/auth/signup", summary: "Create an account", access: "public", body: signUpInput, reply: signedIn, status: 201 }),
  signIn: endpoint({ method: "post", path: "/auth/login", summary: "Sign in", access: "public", body: signInInput, reply: signedIn }),
  signOut: endpoint({ method: "post", path: "/auth/logout", summary: "End this session", access: "member", reply: acknowledgement }),
  endSession: endpoint({
    method: "post", path: "/auth/end-session", summary: "End a session whose token is gone", access: "public",
    body: z.object({ sessionId: id }), reply: acknowledgement,
  }),
  provider: endpoint({ method: "get", path: "/auth/social", summary: "Describe the sign-in provider", access: "public", reply: z.object({ provider: signInProvider.nullable() }) }),
  socialSignIn: endpoint({ method: "post", path: "/auth/social", summary: "Exchange a provider's code for a session", access: "public", body: providerCode, reply: signedIn }),
  requestReset: endpoint({ method: "post", path: "/auth/forgot-password", summary: "Mail a reset link", access: "public", body: resetRequest, reply: acknowledgement }),
  resetPassword: endpoint({ method: "post", path: "/auth/reset-password", summary: "Set a password by a reset link", access: "public", body: passwordReset, reply: signedIn }),
  resendConfirmation: endpoint({ method: "post", path: "/auth/resend-confirmation", summary: "Mail the confirmation link again", access: "member", reply: acknowledgement }),
  confirmEmail: endpoint({ method: "post", path: "/auth/confirm-email", summary: "Confirm your address", access: "member", body: mailedToken, reply: account }),

  me: endpoint({ method: "get", path: "/users/me", summary: "Read your account", access: "member", reply: account }),
  updateMe: endpoint({ method: "patch", path: "/users/me", summary: "Change your profile", access: "member", body: accountChanges, reply: account }),
  changePassword: endpoint({ method: "put", path: "/users/me/password", summary: "Change your password", access: "member", body: passwordChange, reply: acknowledgement }),
  changeEmail: endpoint({ method: "post", path: "/users/me/email", summary: "Change your address, once it is confirmed", access: "member", body: emailChange, reply: account }),
  recordPurchase: endpoint({ method: "post", path: "/users/me/purchases", summary: "Unlock what you bought in a store", access: "member", body: purchase, reply: account }),
  downloadData: endpoint({ method: "get", path: "/users/me/data", summary: "Download your data as JSON", access: "member", reply: "file" }),
  deletionOutlook: endpoint({ method: "get", path: "/users/me/deletion", summary: "See what deleting your account involves", access: "member", reply: deletionOutlook }),
  requestDeletion: endpoint({ method: "post", path: "/users/me/deletion", summary: "Delete your account", access: "member", reply: acknowledgement }),

  askForFees: endpoint({ method: "post", path: "/users/me/fee-request", summary: "Ask to be approved for entry fees", access: "member", reply: account }),
  feeApplicants: endpoint({
    method: "get", path: "/fee-approvals", summary: "List directors who wait or are approved", access: "member",
    query: feeApplicantQuery, reply: pageOf(feeApplicant),
  }),
  approveFees: endpoint({ method: "put", path: "/fee-approvals/:userId", summary: "Approve a director for fees", access: "member", reply: acknowledgement }),
  refuseFees: endpoint({ method: "delete", path: "/fee-approvals/:userId", summary: "Decline a request or withdraw an approval", access: "member", reply: acknowledgement }),
}
