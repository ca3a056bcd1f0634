import { links } from "@racefinder/shared/rules/links"
import Screen from "@/components/layout/Screen"
import EmptyState from "@/components/ui/EmptyState"
import PagedList from "@/components/ui/PagedList"
import { useReports } from "@/hooks/useFeed"
import ReportCard from "./ReportCard"

/** A race's open reports, or without an event all of them, for an operator. */
const ReportsScreen = ({ eventId }: { eventId?: string }) => (
  <Screen title="Reported content" back={eventId ? links.manage(eventId) : links.more} scroll={false}>
    <PagedList
      query={useReports(eventId)}
      keyOf={(report) => report.id}
      renderItem={(report) => <ReportCard report={report} />}
      empty={<EmptyState icon="shield" title="Nothing is reported" message="Posts and comments that someone reports wait here for you to hide or keep." />}
    />
  </Screen>
)

export default ReportsScreen
