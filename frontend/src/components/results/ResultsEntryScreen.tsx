import { links } from "@racefinder/shared/rules/links"
import type { Result } from "@racefinder/shared/schemas/results"
import Screen from "@/components/layout/Screen"
import EmptyState from "@/components/ui/EmptyState"
import IconButton from "@/components/ui/IconButton"
import Loaded from "@/components/ui/Loaded"
import { useAction } from "@/hooks/useAction"
import { useEvent } from "@/hooks/useEvent"
import { removeResult } from "@/services/resultService"
import { askToConfirm } from "@/store/confirmation"
import ResultList from "./ResultList"
import ResultTools from "./ResultTools"

const ResultsEntryScreen = ({ eventId }: { eventId: string }) => {
  const query = useEvent(eventId)
  const removal = useAction((registrationId: string) => removeResult(eventId, registrationId), { refreshes: [["results", eventId]] })
  const askToRemove = async ({ name, registrationId }: Result): Promise<void> => {
    if (await askToConfirm({ title: `Remove ${name}'s result?`, message: "The places are worked out again.", confirmLabel: "Remove", destructive: true })) removal.run(registrationId)
  }
  return (
    <Screen title="Results entry" subtitle={query.data?.title} back={links.manage(eventId)} scroll={false}>
      <Loaded query={query}>
        {(event) => !event.viewer.isDirector ? <EmptyState icon="lock" title="Not available" message="Only the race's directors enter results." /> : (
          <ResultList
            event={event}
            intro={({ publishedAt }) => <ResultTools eventId={eventId} published={publishedAt !== null} />}
            actionFor={(result) => <IconButton writes icon="delete" label={`Remove ${result.name}'s result`} onPress={() => void askToRemove(result)} />}
            emptyMessage="Type times by bib, or import a CSV or xlsx file with a bib and a time column. Bibs are assigned in the race-day console."
          />
        )}
      </Loaded>
    </Screen>
  )
}

export default ResultsEntryScreen
