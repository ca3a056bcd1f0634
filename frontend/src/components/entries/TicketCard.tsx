import { ticketText } from "@racefinder/shared/rules/ticket"
import { formatDayAndTime, timeIn, zoneName } from "@racefinder/shared/rules/time"
import type { Registration } from "@racefinder/shared/schemas/registration"
import { View } from "react-native"
import QRCode from "react-qr-code"
import Countdown from "@/components/calendar/Countdown"
import Badge from "@/components/ui/Badge"
import Card from "@/components/ui/Card"
import Column from "@/components/ui/Column"
import Fact from "@/components/ui/Fact"
import Row from "@/components/ui/Row"
import Text from "@/components/ui/Text"
import { colors, radius, space } from "@/theme"

const QR_SIZE = 216

/** The part that is shown at the desk. */
const TicketCard = ({ entry, onHold }: { entry: Registration, onHold: boolean }) => {
  const { event, distance, ticketCode, checkedInAt } = entry
  const isValid = entry.status === "paid" && event.status !== "cancelled" && !entry.refundRequestedAt
  return (
    <Card>
      <Row justify="space-between" align="flex-start">
        <Column gap="none" fill>
          <Text variant="title">{distance.name}</Text>
          <Text variant="strong">{entry.athleteName}</Text>
        </Column>
        {isValid && entry.bib !== null && <Text variant="display" aria-label={`Bib ${entry.bib}`} style={{ flexShrink: 0 }}>#{entry.bib}</Text>}
      </Row>
      <Row wrap>
        {isValid ? <Badge icon="checkCircle" tone="success" label={checkedInAt ? `Checked in at ${timeIn(checkedInAt, event.timezone)}` : "Registered"} />
          : <Badge icon="block" tone="danger" label={event.status === "cancelled" ? "Race cancelled" : entry.status === "refunded" ? "Refunded" : "Cancelled"} />}
        {isValid && <Countdown start={distance.startTime} zone={event.timezone} paused={onHold} />}
      </Row>
      {isValid && ticketCode && (
        <Column gap="sm" align="center">
          <View accessible role="img" aria-label="Ticket QR code" style={{ padding: space.xl, borderRadius: radius.md, backgroundColor: colors.white }}>
            <QRCode size={QR_SIZE} level="M" value={ticketText({ eventId: entry.eventId, registrationId: entry.id, code: ticketCode })} />
          </View>
          <Text variant="small" tone="muted" center>Show this at check-in. It works without a signal.</Text>
        </Column>
      )}
      <Fact icon="clock">{formatDayAndTime(distance.startTime, event.timezone)} ({zoneName(event.timezone)})</Fact>
      <Fact icon="place">{event.placeLabel}</Fact>
    </Card>
  )
}

export default TicketCard
