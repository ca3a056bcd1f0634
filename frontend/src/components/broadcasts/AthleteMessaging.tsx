import { links } from "@racefinder/shared/rules/links"
import type { EventDetail } from "@racefinder/shared/schemas/event"
import Button from "@/components/ui/Button"
import EmptyState from "@/components/ui/EmptyState"
import ListRow from "@/components/ui/ListRow"
import Panes from "@/components/ui/Panes"
import BroadcastComposer from "./BroadcastComposer"
import BroadcastHistory from "./BroadcastHistory"

const AthleteMessaging = ({ event }: { event: EventDetail }) => {
  if (!event.viewer.isDirector) return <EmptyState icon="lock" title="Not available" message="Only the race's directors can message its entrants." />
  if (event.status === "draft") {
    return (
      <EmptyState icon="megaphone" title="No entrants yet" message="Publish the race, and you can message everyone who enters.">
        <Button label="Open the editor" href={links.editEvent(event.id)} />
      </EmptyState>
    )
  }
  return (
    <Panes
      main={(
        <>
          <BroadcastComposer event={event} />
          <ListRow icon="alert" title="Delay or danger?" detail="A race alert passes quiet hours and reaches the crew too" href={links.raceAlert(event.id)} />
        </>
      )}
      side={<BroadcastHistory event={event} />}
    />
  )
}

export default AthleteMessaging
