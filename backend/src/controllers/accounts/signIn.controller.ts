import { foldForSearch } from "@racefinder/shared/rules/text"
import type { signedIn, signInInput, signUpInput } from "@racefinder/shared/schemas/user"
import bcrypt from "bcrypt"
import { eq } from "drizzle-orm"
import type * as z from "zod"
import type { Deps } from "../../core/deps"
import { Refusal } from "../../core/errors"
import { users } from "../../db/schema/accounts"
import { toAccount } from "./profile.controller"
import { startSession } from "./sessions.controller"

const BCRYPT_COST = 10

export const signUp = async (deps: Deps, { email, password, displayName }: z.output<typeof signUpInput>): Promise<z.input<typeof signedIn>> => {
  const passwordHash = await bcrypt.hash(password, BCRYPT_COST)
  return deps.db.transaction(async (tx) => {
    const [user] = await tx.insert(users)
      .values({ email, passwordHash, displayName, searchName: foldForSearch(displayName), createdAt: deps.clock.now() })
      .onConflictDoNothing().returning()
    const taken = "An account with this email address exists. Sign in, or reset its password."
    if (!user) throw new Refusal(409, "email_taken", taken, { email: taken })
    return { token: await startSession(deps, tx, user.id), user: toAccount(deps, user) }
  })
}

export const signIn = async (deps: Deps, { email, password }: z.output<typeof signInInput>): Promise<z.input<typeof signedIn>> => {
  const [user] = await deps.db.select().from(users).where(eq(users.email, email))
  if (!user?.passwordHash || !await bcrypt.compare(password, user.passwordHash)) {
    throw new Refusal(401, "wrong_credentials", "The email address or the password is wrong.")
  }
  return { token: await startSession(deps, deps.db, user.id), user: toAccount(deps, user) }
}
