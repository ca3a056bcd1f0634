import { links } from "@racefinder/shared/rules/links"
import { formatFee } from "@racefinder/shared/rules/money"
import type { Order } from "@racefinder/shared/rules/order"
import { orderTotal } from "@racefinder/shared/rules/order"
import { countOf } from "@racefinder/shared/rules/text"
import type { EventDetail } from "@racefinder/shared/schemas/event"
import type { Registration } from "@racefinder/shared/schemas/registration"
import type { ReactNode } from "react"
import { View } from "react-native"
import OrderLines from "@/components/entries/OrderLines"
import Screen from "@/components/layout/Screen"
import Card from "@/components/ui/Card"
import Column from "@/components/ui/Column"
import Panes from "@/components/ui/Panes"
import Row from "@/components/ui/Row"
import Text from "@/components/ui/Text"
import { useIsWide } from "@/hooks/useIsWide"
import HoldTimer from "./HoldTimer"

interface Props {
  event: EventDetail
  distanceName: string
  order: Order
  hold?: Registration
  button: ReactNode
  /** Under the order's lines. */
  orderActions?: ReactNode
  children: ReactNode
}

/** Both steps of the checkout. The total and the hold's timer stay in view beside the main button. */
const CheckoutFrame = ({ event, distanceName, order, hold, button, orderActions, children }: Props) => {
  const isWide = useIsWide()
  const extras = order.merchOrder.reduce((total, line) => total + line.qty, 0)
  const footer = (
    <Column gap={isWide ? "xl" : "sm"} style={isWide && { flexDirection: "row", alignItems: "flex-end" }}>
      <Row justify="space-between" style={isWide && { flex: 3 }}>
        <Column gap="none" fill>
          <Text variant="label" numberOfLines={1}>{distanceName}{extras > 0 && ` + ${countOf(extras, "extra")}`}</Text>
          {hold && <HoldTimer hold={hold} zone={event.timezone} />}
        </Column>
        <Text variant="title">{formatFee(orderTotal(order.feeCents, order.discountCents, order.merchOrder), event.currency)}</Text>
      </Row>
      <View style={isWide && { flex: 2 }}>{button}</View>
    </Column>
  )
  return (
    <Screen title="Checkout" subtitle={event.title} back={links.event(event.id)} width="wide" bare footer={footer}>
      <Panes
        main={children}
        side={(
          <Card title="Your order">
            <OrderLines distanceName={distanceName} order={order} currency={event.currency} />
            {orderActions}
          </Card>
        )}
      />
    </Screen>
  )
}

export default CheckoutFrame
