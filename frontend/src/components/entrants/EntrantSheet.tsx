import { formatMoney } from "@racefinder/shared/rules/money"
import { formatDayAndTime } from "@racefinder/shared/rules/time"
import type { Entrant } from "@racefinder/shared/schemas/entrant"
import type { EventDetail } from "@racefinder/shared/schemas/event"
import OrderLines from "@/components/entries/OrderLines"
import RefundNotice from "@/components/entries/RefundNotice"
import Button from "@/components/ui/Button"
import Column from "@/components/ui/Column"
import Row from "@/components/ui/Row"
import Sheet from "@/components/ui/Sheet"
import Text from "@/components/ui/Text"
import { useEntrantAction } from "@/hooks/useEntrants"
import { useToast } from "@/hooks/useToast"
import { refundRegistration, retryRefund } from "@/services/registrationService"
import { askToConfirm } from "@/store/confirmation"
import EntrantBadge from "./EntrantBadge"

const EntrantSheet = ({ entrant, event, onClose }: { entrant: Entrant, event: EventDetail, onClose: () => void }) => {
  const toast = useToast()
  const { id, athleteName, amountCents, waiverAcceptedAt, checkedInAt } = entrant
  const isOwed = entrant.refund !== null && entrant.refund.status !== "done"
  const refund = useEntrantAction(event.id, async (send: typeof refundRegistration) => {
    const { refund: state } = await send(id)
    if (state?.status === "failed") throw new Error(`The refund has not gone through, and will be tried again. ${state.error}`)
    toast(state ? `${athleteName} has been refunded.` : `${athleteName} has been removed.`)
    onClose()
  })

  const amount = formatMoney(amountCents, event.currency)
  const confirmRefund = async (): Promise<void> => {
    const money = amountCents === 0 ? "" : entrant.paidWith === "cash" ? `Hand ${amount} back yourself, as it was paid in cash.` : `${amount} goes back to their card.`
    const message = `${money} Their ticket stops working and the place is freed. This cannot be undone.`.trim()
    if (await askToConfirm({ title: `Withdraw ${athleteName}?`, message, confirmLabel: "Yes, withdraw", destructive: true })) refund.run(refundRegistration)
  }

  const details = Object.entries({
    Email: entrant.email,
    Bib: entrant.bib,
    "Birth date": entrant.birthDate,
    Gender: entrant.gender,
    "Emergency contact": entrant.emergencyContact,
    Guardian: entrant.guardianName,
    "Shirt size": entrant.shirtSize,
    Waiver: waiverAcceptedAt && `Version ${entrant.waiverVersion}, ${formatDayAndTime(waiverAcceptedAt, event.timezone)}`,
    "Checked in": checkedInAt && formatDayAndTime(checkedInAt, event.timezone),
    "Paid with": entrant.paidWith === "test" ? "A test card" : entrant.paidWith,
  }).filter(([, value]) => value !== null)

  const footer = (
    <>
      {isOwed && <Button label="Try the refund again" icon="refresh" writes busy={refund.isPending} onPress={() => refund.run(retryRefund)} />}
      {entrant.status === "paid" && !entrant.refundRequestedAt && (
        <Button label={amountCents > 0 ? `Refund ${amount}` : "Remove entry"} icon="refund" variant="danger" writes busy={refund.isPending} onPress={confirmRefund} />
      )}
    </>
  )

  return (
    <Sheet title={athleteName} onClose={onClose} footer={footer}>
      <Row><EntrantBadge entrant={entrant} /></Row>
      <RefundNotice entry={entrant} currency={event.currency} reason />
      <Column gap="sm">
        {details.map(([label, value]) => (
          <Row key={label} align="flex-start">
            <Text variant="small" tone="muted" style={{ flex: 2 }}>{label}</Text>
            <Text variant="label" selectable style={{ flex: 3 }}>{value}</Text>
          </Row>
        ))}
      </Column>
      <OrderLines distanceName={entrant.distance.name} order={entrant} currency={event.currency} />
    </Sheet>
  )
}

export default EntrantSheet
