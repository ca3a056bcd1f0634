import { links } from "@racefinder/shared/rules/links"
import { serves } from "@racefinder/shared/rules/shifts"
import type { Shift } from "@racefinder/shared/schemas/shift"
import type { AssignmentStatus } from "@racefinder/shared/schemas/volunteerStatus"
import Button from "@/components/ui/Button"
import Column from "@/components/ui/Column"
import { useUserId } from "@/hooks/useSession"
import { useCrewAction } from "@/hooks/useShifts"
import { leaveShift } from "@/services/volunteerService"
import { askToConfirm } from "@/store/confirmation"
import { isOpen } from "./shiftFacts"

const DROP_OUT = { label: "Drop out", warning: "Your slot goes to the next on the waiting list." }

const WAYS_OUT: Partial<Record<AssignmentStatus, { label: string, warning?: string }>> = {
  invited: { label: "Decline" },
  requested: { label: "Withdraw request" },
  waitlisted: { label: "Leave the waiting list", warning: "You lose your place in the line." },
  confirmed: DROP_OUT,
  arrived: DROP_OUT,
}

const MyShiftActions = ({ shift, now }: { shift: Shift, now: Date }) => {
  const { eventId, viewer: { status, isLead } } = shift
  const userId = useUserId() ?? ""
  const leave = useCrewAction(eventId, () => leaveShift(shift.id, userId), { success: "You are off this shift" })
  const wayOut = status && WAYS_OUT[status]
  const onDuty = serves(status) || isLead

  const confirmLeaving = async (): Promise<void> => {
    if (!wayOut?.warning || await askToConfirm({ title: `${wayOut.label}?`, message: wayOut.warning, confirmLabel: wayOut.label, cancelLabel: "Stay", destructive: true })) leave.run()
  }
  return (
    <Column gap="sm">
      {onDuty && shift.canCheckIn && shift.event.status !== "cancelled" && <Button label="Race-day console" icon="qr" variant="secondary" href={links.console(eventId)} />}
      {onDuty && <Button label="Message board" icon="board" variant="secondary" href={links.board(eventId)} />}
      {isOpen(shift, now) && wayOut && <Button label={wayOut.label} variant="danger" writes busy={leave.isPending} onPress={confirmLeaving} />}
    </Column>
  )
}

export default MyShiftActions
