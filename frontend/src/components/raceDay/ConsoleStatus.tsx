import { isWithinWindows } from "@racefinder/shared/rules/checkIn"
import { formatCount } from "@racefinder/shared/rules/text"
import { formatDayAndTime, timeIn } from "@racefinder/shared/rules/time"
import type { Roster } from "@racefinder/shared/schemas/raceDay"
import Button from "@/components/ui/Button"
import Card from "@/components/ui/Card"
import Meter from "@/components/ui/Meter"
import Notice from "@/components/ui/Notice"
import Row from "@/components/ui/Row"
import Stat from "@/components/ui/Stat"
import { useNow } from "@/hooks/useNow"
import type { ListedEntrant } from "@/hooks/useStartList"
import { dismissScan, type QueuedScan } from "@/store/scanQueue"

/** The counts, and whatever the desk must know before the next runner. */
const ConsoleStatus = ({ list, entrants, scans }: { list: Roster, entrants: ListedEntrant[], scans: QueuedScan[] }) => {
  const now = useNow()
  const paid = entrants.filter((entrant) => entrant.status === "paid")
  const checkedIn = paid.filter((entrant) => entrant.checkedInAt).length
  const refused = scans.filter((scan) => scan.refusal)
  const opensAt = !isWithinWindows(list.windows, now) && list.windows?.find((window) => new Date(window.from) > now)?.from
  return (
    <>
      <Card>
        <Row wrap>
          <Stat value={formatCount(paid.length)} label="Entries" />
          <Stat value={formatCount(checkedIn)} label="Checked in" />
          <Stat value={formatCount(scans.length - refused.length)} label="Waiting to sync" />
        </Row>
        <Meter value={checkedIn} of={paid.length} label="Share checked in" />
      </Card>
      {opensAt && <Notice icon="clock" message={`The start list is stored on this device. You can check runners in from ${formatDayAndTime(opensAt, list.timezone)}.`} />}
      {refused.map((scan) => (
        <Notice key={scan.registrationId} tone="danger" title={`${scan.name} is not checked in`} message={`The scan at ${timeIn(scan.at, list.timezone)} was refused. ${scan.refusal}`}>
          <Button label="Dismiss" variant="danger" onPress={() => void dismissScan(scan)} />
        </Notice>
      ))}
    </>
  )
}

export default ConsoleStatus
