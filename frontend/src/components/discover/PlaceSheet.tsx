import { aroundCentre } from "@racefinder/shared/rules/discoverFilters"
import { DEFAULT_RADIUS_KM, radiusSteps } from "@racefinder/shared/rules/searchPresets"
import FieldFrame from "@/components/forms/FieldFrame"
import PlaceSearch from "@/components/places/PlaceSearch"
import Button from "@/components/ui/Button"
import ChipChoice from "@/components/ui/ChipChoice"
import Sheet from "@/components/ui/Sheet"
import type { Discover } from "@/hooks/useDiscover"
import { useUnits } from "@/hooks/useSession"
import { formatReach } from "./words"

const PlaceSheet = ({ discover: { centre, filters, needsPlace, change }, onClose }: { discover: Discover, onClose: () => void }) => {
  const units = useUnits()
  const { radiusKm = DEFAULT_RADIUS_KM } = filters
  // The radius in use is listed too when it is no round step, as after "Search this area".
  const radii = new Map([...radiusSteps(units), radiusKm].map((km) => [formatReach(km, units), km]))
  const options = [...radii].map(([label, value]) => ({ label, value })).sort((one, other) => one.value - other.value)

  return (
    <Sheet title="Where" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <PlaceSearch label="Around" value={needsPlace ? null : centre} autoFocus={needsPlace} onChange={(place) => change(aroundCentre(place))} />
      <FieldFrame label="Within">
        <ChipChoice<number | null>
          label="Within"
          options={[...options, { label: "Anywhere", value: null }]}
          value={filters.anywhere ? null : radiusKm}
          onChange={(km) => change(km === null ? { anywhere: true } : { radiusKm: km, anywhere: undefined })}
        />
      </FieldFrame>
    </Sheet>
  )
}

export default PlaceSheet
