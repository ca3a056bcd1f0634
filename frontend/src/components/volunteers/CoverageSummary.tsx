import { formatMinutes } from "@racefinder/shared/rules/shifts"
import { countOf, formatCount } from "@racefinder/shared/rules/text"
import Button from "@/components/ui/Button"
import Card from "@/components/ui/Card"
import Meter from "@/components/ui/Meter"
import Row from "@/components/ui/Row"
import Text from "@/components/ui/Text"
import { useCoverage } from "@/hooks/useShifts"

const CoverageSummary = ({ eventId, onShowRequests }: { eventId: string, onShowRequests?: () => void }) => {
  const { data: totals } = useCoverage(eventId)
  if (!totals) return null
  const facts = [
    countOf(totals.people, "person", "people"),
    `${formatMinutes(totals.plannedMinutes)} planned`,
    totals.arrived > 0 && `${totals.arrived} arrived for ${formatMinutes(totals.servedMinutes)}`,
    totals.invited > 0 && `${totals.invited} invited`,
    totals.waitlisted > 0 && `${totals.waitlisted} waiting`,
  ]
  return (
    <Card>
      <Text variant="display">{formatCount(totals.filled)} of {formatCount(totals.slots)} filled</Text>
      <Meter value={totals.filled} of={totals.slots} label="Slots filled" />
      <Row wrap justify="space-between">
        <Text variant="small" tone="muted">{facts.filter(Boolean).join(" · ")}</Text>
        {totals.requested > 0 && onShowRequests && <Button label={`${countOf(totals.requested, "request")} to answer`} icon="clock" onPress={onShowRequests} />}
      </Row>
    </Card>
  )
}

export default CoverageSummary
