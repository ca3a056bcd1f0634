import { links } from "@racefinder/shared/rules/links"
import LoadedScreen from "@/components/layout/LoadedScreen"
import { useEvent } from "@/hooks/useEvent"
import Entrants from "./Entrants"

const EntrantsScreen = ({ eventId }: { eventId: string }) => (
  <LoadedScreen title="Entrants" back={links.manage(eventId)} query={useEvent(eventId)}>{(event) => <Entrants event={event} />}</LoadedScreen>
)

export default EntrantsScreen
