import type { Point } from "@racefinder/shared/rules/geo"
import { likelyCurrency } from "@racefinder/shared/rules/localCurrency"
import { zoneName } from "@racefinder/shared/rules/time"
import { useState } from "react"
import { useController, useWatch } from "react-hook-form"
import TextField from "@/components/forms/TextField"
import PinPicker from "@/components/maps/PinPicker"
import PlaceSearch from "@/components/places/PlaceSearch"
import Card from "@/components/ui/Card"
import Fact from "@/components/ui/Fact"
import { useAction } from "@/hooks/useAction"
import { fetchPlaceAt } from "@/services/placeService"
import type { EditorForm } from "./editorValues"
import { changeCurrency, changeZone, setField } from "./formEdits"

const PlaceCard = ({ form, isNew }: { form: EditorForm, isNew: boolean }) => {
  const { control } = form
  const { field: { value: lat }, fieldState: { error } } = useController({ control, name: "lat" })
  const [lon, timezone] = useWatch({ control, name: ["lon", "timezone"] })
  const [town, setTown] = useState<{ label: string } | null>(null)

  const moveTo = (point: Point, zone: string): void => {
    if (isNew && form.getValues("currency") === likelyCurrency(timezone)) changeCurrency(form, likelyCurrency(zone))
    changeZone(form, zone)
    setField(form, "lat", point.lat)
    setField(form, "lon", point.lon)
  }
  const dropPin = useAction(fetchPlaceAt, { onSuccess: (nearest, pin) => moveTo(pin, nearest.timezone) })

  return (
    <Card title="Where">
      <PlaceSearch label={isNew ? "Location" : "Move to another town"} value={town} error={error?.message} onChange={(place) => {
        setTown(place)
        moveTo(place, place.timezone)
        setField(form, "placeLabel", place.label)
      }} />
      {lat !== undefined && lon !== undefined && (
        <>
          <TextField control={control} name="placeLabel" label="Venue" hint="As runners will read it, such as “Town Hall steps, Keswick”" />
          <PinPicker value={{ lat, lon }} onChange={dropPin.run} />
          <Fact icon="clock" small>All times are in {zoneName(timezone)}.</Fact>
        </>
      )}
    </Card>
  )
}

export default PlaceCard
