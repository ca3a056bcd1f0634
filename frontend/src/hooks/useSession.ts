import type { Account, Units } from "@racefinder/shared/schemas/user"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { fetchAccount, signOut } from "@/services/accountService"
import { KEPT_OFFLINE } from "@/store/queryClient"
import { closeSession } from "@/store/session"
import { useAppSelector } from "@/store/store"

/** Null when signed out. */
export const useUserId = (): string | null => useAppSelector((state) => state.session.credentials?.userId ?? null)

export const useAccount = (): UseQueryResult<Account> => useQuery({ queryKey: ["me"], queryFn: fetchAccount, enabled: useUserId() !== null, ...KEPT_OFFLINE })

export const useUnits = (): Units => useAccount().data?.units ?? "km"

export const useSignOut = (): (() => Promise<void>) => async () => {
  // The request takes the token at once, so the device need not wait for the answer.
  signOut().catch(() => undefined)
  await closeSession({ expired: false })
}
