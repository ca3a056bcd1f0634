import { links } from "@racefinder/shared/rules/links"
import Screen from "@/components/layout/Screen"
import Loaded from "@/components/ui/Loaded"
import Panes from "@/components/ui/Panes"
import { useEvent } from "@/hooks/useEvent"
import { useRaceAlertDesk } from "@/hooks/useRaceAlerts"
import RaceAlertControls from "./RaceAlertControls"
import RaceAlertHistory from "./RaceAlertHistory"

const RaceAlertScreen = ({ eventId }: { eventId: string }) => {
  const eventQuery = useEvent(eventId)
  const deskQuery = useRaceAlertDesk(eventId)
  return (
    <Screen title="Race alert" subtitle={eventQuery.data?.title} back={links.manage(eventId)} width="wide">
      <Loaded query={deskQuery}>
        {(desk) => (
          <Loaded query={eventQuery}>
            {(event) => <Panes main={<RaceAlertControls event={event} desk={desk} />} side={<RaceAlertHistory history={desk.history} zone={event.timezone} />} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  )
}

export default RaceAlertScreen
