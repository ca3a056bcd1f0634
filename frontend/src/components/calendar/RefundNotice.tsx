import { formatMoney } from "@racefinder/shared/rules/money"
import type { CalendarEntry } from "@racefinder/shared/schemas/calendar"
import Notice from "@/components/ui/Notice"

const RefundNotice = ({ refund: { state, amountCents, currency } }: { refund: NonNullable<CalendarEntry["refund"]> }) => {
  const amount = formatMoney(amountCents, currency)
  if (state === "refunded") return <Notice tone="success" icon="refund" message={`${amount} has been refunded.`} />
  return state === "pending"
    ? <Notice icon="refund" message={`Your refund of ${amount} is on its way.`} />
    : <Notice tone="warning" icon="refund" message={`Your refund of ${amount} has not gone through yet. We keep trying, and the director can see it.`} />
}

export default RefundNotice
