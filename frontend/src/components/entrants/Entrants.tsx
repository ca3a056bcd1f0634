import { links } from "@racefinder/shared/rules/links"
import type { EntrantFilter } from "@racefinder/shared/schemas/entrant"
import type { EventDetail } from "@racefinder/shared/schemas/event"
import { useState } from "react"
import { useDebounce } from "use-debounce"
import Screen from "@/components/layout/Screen"
import AddButton from "@/components/ui/AddButton"
import IconButton from "@/components/ui/IconButton"
import SearchField from "@/components/ui/SearchField"
import Segmented from "@/components/ui/Segmented"
import AddEntrantSheet from "./AddEntrantSheet"
import EntrantFilters from "./EntrantFilters"
import EntrantList from "./EntrantList"
import TotalsView from "./TotalsView"

const VIEWS = [{ value: "list", label: "List" }, { value: "totals", label: "Totals" }] as const

const Entrants = ({ event }: { event: EventDetail }) => {
  const [view, setView] = useState<"list" | "totals">("list")
  const [typed, setTyped] = useState("")
  const [q] = useDebounce(typed.trim(), 200)
  const [filter, setFilter] = useState<EntrantFilter>({ group: "paid" })
  const [adding, setAdding] = useState(false)
  const isList = view === "list"

  const search = (text: string): void => {
    setTyped(text)
    setView("list")
  }

  return (
    <Screen
      title="Entrants"
      subtitle={event.title}
      back={links.manage(event.id)}
      width="wide"
      scroll={!isList}
      actions={<IconButton icon="discount" label="Discount codes" href={links.discounts(event.id)} />}
      toolbar={<>
        <SearchField label="Name, bib or email" value={typed} onChangeText={search} />
        <Segmented options={VIEWS} value={view} onChange={setView} />
        {isList && <EntrantFilters distances={event.distances} filter={filter} onChange={setFilter} />}
      </>}
      floating={isList && event.status === "published" && <AddButton label="Add an entry" onPress={() => setAdding(true)} />}
    >
      {isList ? <EntrantList event={event} filter={{ ...filter, q }} /> : <TotalsView event={event} />}
      {adding && <AddEntrantSheet event={event} onClose={() => setAdding(false)} />}
    </Screen>
  )
}

export default Entrants
