import { useEffect } from "react"
import { sendQueuedScans } from "@/store/scanQueue"
import { wipeExpiredStartLists } from "@/store/startList"
import { useOnline } from "./useOnline"
import { useUserId } from "./useSession"

const EVERY_MS = 20_000

/** Runs for the whole app, so that check-ins are sent and old start lists wiped even when the console is closed. */
export const useScanSync = (): void => {
  const userId = useUserId()
  const online = useOnline()
  useEffect(() => {
    if (!userId) return
    const sync = (): void => {
      wipeExpiredStartLists().catch(() => undefined)
      if (online) void sendQueuedScans()
    }
    sync()
    const timer = setInterval(sync, EVERY_MS)
    return () => clearInterval(timer)
  }, [userId, online])
}
