import { acknowledgement } from "../schemas/common"
import { account, accountChanges, signedIn, signInInput, signUpInput } from "../schemas/user"
import { endpoint } from "./endpoint"

export const accountsApi = {
  signUp: endpoint({ method: "post", path: "/auth/signup", summary: "Create an account", access: "public", body: signUpInput, reply: signedIn, status: 201 }),
  signIn: endpoint({ method: "post", path: "/auth/login", summary: "Sign in", access: "public", body: signInInput, reply: signedIn }),
  signOut: endpoint({ method: "post", path: "/auth/logout", summary: "End this session", access: "member", reply: acknowledgement }),
  me: endpoint({ method: "get", path: "/users/me", summary: "Read your account", access: "member", reply: account }),
  updateMe: endpoint({ method: "patch", path: "/users/me", summary: "Change your profile", access: "member", body: accountChanges, reply: account }),
}
