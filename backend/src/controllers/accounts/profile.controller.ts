import { foldForSearch } from "@racefinder/shared/rules/text"
import type { account, accountChanges } from "@racefinder/shared/schemas/user"
import { eq, sql } from "drizzle-orm"
import type * as z from "zod"
import type { Deps } from "../../core/deps"
import { invalid } from "../../core/errors"
import { hasConfirmedEmail, isOperator, whyNoFees } from "../../core/permissions/accounts"
import { toPerson } from "../../core/photos"
import { onlyRow } from "../../db/queries"
import { type UserRow, users } from "../../db/schema/accounts"

export type AccountView = z.input<typeof account>

export const toAccount = (deps: Deps, user: UserRow): AccountView => ({
  ...user,
  ...toPerson(deps, user),
  emailConfirmed: hasConfirmedEmail(deps, user),
  profileCompleted: user.profileCompletedAt !== null,
  isOperator: isOperator(deps, user),
  whyNoFees: whyNoFees(deps, user),
})

export const updateAccount = async (deps: Deps, user: UserRow, { profileCompleted, notifPrefs, ...changes }: z.output<typeof accountChanges>): Promise<AccountView> => {
  const { homeLat, homeLon, displayName } = { ...user, ...changes }
  if ((homeLat === null) !== (homeLon === null)) throw invalid({ homeLat: "Give both homeLat and homeLon, or neither" })
  const updated = onlyRow(await deps.db.update(users).set({
    ...changes,
    searchName: foldForSearch(displayName),
    notifPrefs: notifPrefs && sql`${users.notifPrefs} || ${JSON.stringify(notifPrefs)}::text::jsonb`,
    profileCompletedAt: profileCompleted && deps.clock.now(),
  }).where(eq(users.id, user.id)).returning())
  deps.live.touchUsers(deps.db, [user.id], "me")
  return toAccount(deps, updated)
}
