import { links } from "@racefinder/shared/rules/links"
import BoardAttentionCard from "@/components/board/BoardAttentionCard"
import EntrySummaryCard from "@/components/entries/EntrySummaryCard"
import LoadedScreen from "@/components/layout/LoadedScreen"
import Screen from "@/components/layout/Screen"
import RaceAlertBanner from "@/components/schedule/RaceAlertBanner"
import Button from "@/components/ui/Button"
import EmptyState from "@/components/ui/EmptyState"
import Panes from "@/components/ui/Panes"
import CoverageCard from "@/components/volunteers/CoverageCard"
import { useEvent } from "@/hooks/useEvent"
import CheckInCard from "./CheckInCard"
import DirectorTools from "./DirectorTools"
import NextStep from "./NextStep"
import RaceAdmin from "./RaceAdmin"
import RaceSummary from "./RaceSummary"

const RaceOverview = ({ eventId }: { eventId: string }) => (
  <LoadedScreen query={useEvent(eventId)} title="Race overview" back={links.dashboard}>
    {(event) => (
      <Screen title={event.title} subtitle="Race overview" back={links.dashboard} width="wide">
        {event.viewer.isDirector
          ? (
            <Panes
              main={(
                <>
                  <RaceAlertBanner event={event} />
                  <NextStep event={event} />
                  <RaceSummary event={event} />
                  {event.status !== "cancelled" && <><CheckInCard event={event} /><BoardAttentionCard event={event} /><CoverageCard event={event} /></>}
                  {event.status !== "draft" && <EntrySummaryCard event={event} />}
                </>
              )}
              side={<><DirectorTools event={event} /><RaceAdmin event={event} /></>}
            />
          )
          : <EmptyState icon="lock" title="For this race's directors"><Button label="Go to the race page" href={links.event(event.id)} /></EmptyState>}
      </Screen>
    )}
  </LoadedScreen>
)

export default RaceOverview
