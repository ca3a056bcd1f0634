import { aroundCentre, CLEARED, type DiscoverFilters } from "@racefinder/shared/rules/discoverFilters"
import { countOf } from "@racefinder/shared/rules/text"
import type { SearchInput, Widening } from "@racefinder/shared/schemas/search"
import Button from "@/components/ui/Button"
import EmptyState from "@/components/ui/EmptyState"
import type { Discover } from "@/hooks/useDiscover"
import { usePlaceMatches } from "@/hooks/usePlaces"
import { useWidenings } from "@/hooks/useSearch"
import { useUnits } from "@/hooks/useSession"
import SearchAlert from "./SearchAlert"
import { formatReach, NO_MATCHES } from "./words"

const PHRASES = {
  anywhere: "anywhere in the world",
  dates: "on other dates",
  length: "at other distances",
  type: "of other types",
  entry: "at any price, open or not",
  friends: "without friends going",
  text: "by other names",
}

/** The empty state, with each change that would find something. */
const NoMatches = ({ discover, search }: { discover: Discover, search: SearchInput }) => {
  const units = useUnits()
  const widenings = useWidenings(search)
  const town = usePlaceMatches(search.q ?? "").data?.items[0]

  const offerOf = ({ kind, radiusKm = 0 }: Widening): [phrase: string, changes: DiscoverFilters] => {
    if (kind === "radius") return [`within ${formatReach(radiusKm, units)}`, { radiusKm }]
    return [PHRASES[kind], kind === "anywhere" ? { anywhere: true } : CLEARED[kind]]
  }

  return (
    <EmptyState icon="search" title={NO_MATCHES}>
      {widenings.map((widening, index) => {
        const [phrase, changes] = offerOf(widening)
        return <Button key={widening.kind} label={`${countOf(widening.total, "race")} ${phrase}`} variant={index === 0 ? "primary" : "secondary"} onPress={() => discover.change(changes)} />
      })}
      {town && <Button label={`Look around ${town.label.replace(/,.*,/, ",")}`} icon="place" variant="secondary" onPress={() => discover.change({ ...aroundCentre(town), ...CLEARED.text })} />}
      <SearchAlert discover={discover} />
    </EmptyState>
  )
}

export default NoMatches
