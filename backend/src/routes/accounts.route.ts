import { accountsApi } from "@racefinder/shared/api/accounts"
import { toAccount, updateAccount } from "../controllers/accounts/profile.controller"
import { endSession } from "../controllers/accounts/sessions.controller"
import { signIn, signUp } from "../controllers/accounts/signIn.controller"
import { route } from "./route"

export const accountRoutes = [
  route(accountsApi.signUp, ({ deps, body }) => signUp(deps, body)),
  route(accountsApi.signIn, ({ deps, body }) => signIn(deps, body)),
  route(accountsApi.signOut, ({ deps, user, sessionId }) => endSession(deps, user.id, sessionId)),
  route(accountsApi.me, ({ deps, user }) => toAccount(deps, user)),
  route(accountsApi.updateMe, ({ deps, user, body }) => updateAccount(deps, user, body)),
]
