import { countOf } from "@racefinder/shared/rules/text"
import type { Entrant, EntrantFilter } from "@racefinder/shared/schemas/entrant"
import type { EventDetail } from "@racefinder/shared/schemas/event"
import { memo, useState } from "react"
import Button from "@/components/ui/Button"
import Column from "@/components/ui/Column"
import EmptyState from "@/components/ui/EmptyState"
import PagedList from "@/components/ui/PagedList"
import Row from "@/components/ui/Row"
import Text from "@/components/ui/Text"
import { saveFile } from "@/device/saveFile"
import { useAction } from "@/hooks/useAction"
import { useEntrants } from "@/hooks/useEntrants"
import { useIsWide } from "@/hooks/useIsWide"
import { fetchEntrantsCsv } from "@/services/entrantService"
import EntrantRow from "./EntrantRow"
import EntrantSheet from "./EntrantSheet"
import TableHeader from "./TableHeader"

// A new page or a live change redraws only the rows that differ.
const StableRow = memo(EntrantRow)

const EntrantList = ({ event, filter }: { event: EventDetail, filter: EntrantFilter }) => {
  const query = useEntrants(event.id, filter)
  const isWide = useIsWide()
  const [opened, setOpened] = useState<Entrant | null>(null)
  const exportCsv = useAction(async () => saveFile("entrants.csv", await fetchEntrantsCsv(event.id, filter), "text/csv"))
  const isFiltered = Boolean(filter.q || filter.distanceId) || filter.group !== "paid"

  const header = query.data?.total ? (
    <Column gap="none">
      <Row justify="space-between">
        <Text variant="label" aria-live="polite">{countOf(query.data.total, "entrant")}</Text>
        <Button label="Export CSV" icon="download" variant="plain" writes busy={exportCsv.isPending} onPress={() => exportCsv.run()} />
      </Row>
      {isWide && <TableHeader />}
    </Column>
  ) : null

  return (
    <>
      <PagedList
        query={query}
        header={header}
        keyOf={(entrant) => entrant.id}
        renderItem={(entrant) => <StableRow entrant={entrant} currency={event.currency} timezone={event.timezone} onOpen={setOpened} />}
        empty={isFiltered
          ? <EmptyState icon="search" title="Nobody matches" message="Try part of a name, a bib, or another filter." />
          : <EmptyState icon="people" title="No entrants yet" message="Share the race's page, or add an entry by hand." />}
      />
      {opened && <EntrantSheet entrant={query.data?.items.find(({ id }) => id === opened.id) ?? opened} event={event} onClose={() => setOpened(null)} />}
    </>
  )
}

export default EntrantList
