import { ANOTHER_RACE, refusedScan } from "@racefinder/shared/rules/checkIn"
import { parseTicket } from "@racefinder/shared/rules/ticket"
import type { ScanOutcome } from "@racefinder/shared/schemas/raceDay"
import { onlineManager, useQueryClient } from "@tanstack/react-query"
import { useState } from "react"
import { messageOf } from "@/services/api"
import { type Attempt, checkInLocally } from "@/store/checkIn"
import { sendQueuedScans } from "@/store/scanQueue"
import { startListKey } from "./useStartList"

/** Who stands at the desk, and how their last scan went. */
export interface AtDesk {
  registrationId?: string
  verdict?: Pick<ScanOutcome, "status" | "message">
}

export interface CheckInDesk {
  atDesk: AtDesk | null
  show(registrationId: string | null): void
  checkIn(registrationId: string): Promise<void>
  scan(text: string): Promise<void>
}

export const useCheckInDesk = (eventId: string): CheckInDesk => {
  const queryClient = useQueryClient()
  const [atDesk, setAtDesk] = useState<AtDesk | null>(null)

  const decide = async (attempt: Attempt): Promise<NonNullable<AtDesk["verdict"]>> => {
    const verdict = await checkInLocally(attempt).catch((error: unknown) => refusedScan(messageOf(error)))
    setAtDesk({ registrationId: attempt.registrationId, verdict })
    return verdict
  }

  const attend = async (attempt: Attempt): Promise<void> => {
    const { status } = await decide(attempt)
    if (!onlineManager.isOnline()) return
    if (status === "refused") {
      // The runner may have entered a moment ago.
      await queryClient.refetchQueries({ queryKey: startListKey(eventId) })
      if ((await checkInLocally(attempt).catch(() => null))?.status !== "checkedIn") return
    }
    // The server may know better: another desk was first, or the entry was just refunded.
    const verdict = (await sendQueuedScans()).find((outcome) => outcome.registrationId === attempt.registrationId)
    if (verdict) setAtDesk((current) => current?.registrationId === attempt.registrationId ? { ...current, verdict } : current)
  }

  return {
    atDesk,
    show: (registrationId) => setAtDesk(registrationId ? { registrationId } : null),
    checkIn: (registrationId) => attend({ eventId, registrationId }),
    async scan(text) {
      const ticket = parseTicket(text)
      if (ticket?.eventId === eventId) await attend(ticket)
      else setAtDesk({ verdict: ticket ? ANOTHER_RACE : refusedScan("This code is not a ticket.") })
    },
  }
}
