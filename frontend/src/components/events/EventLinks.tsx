import { links } from "@racefinder/shared/rules/links"
import type { EventDetail } from "@racefinder/shared/schemas/event"
import Button from "@/components/ui/Button"
import Row from "@/components/ui/Row"
import { useNow } from "@/hooks/useNow"

const STRETCH = { variant: "secondary", style: { flexGrow: 1 } } as const

/** The race's other pages, for those who have a use for them now. */
const EventLinks = ({ event: { id, status, distances, viewer } }: { event: EventDetail }) => {
  const now = useNow()
  const underWay = status === "published" && distances.some((distance) => new Date(distance.startTime) <= now)
  return (underWay || viewer.isCrew) && (
    <Row wrap>
      {underWay && <Button label="Live results" icon="trophy" href={links.results(id)} style={STRETCH.style} />}
      {viewer.isDirector && <Button label="Manage race" icon="settings" href={links.manage(id)} {...STRETCH} />}
      {viewer.isCrew && <Button label="Message board" icon="board" href={links.board(id)} {...STRETCH} />}
    </Row>
  )
}

export default EventLinks
