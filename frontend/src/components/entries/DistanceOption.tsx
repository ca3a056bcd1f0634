import { formatDayAndTime } from "@racefinder/shared/rules/time"
import type { Distance, EventDetail } from "@racefinder/shared/schemas/event"
import { View } from "react-native"
import { placesNote } from "@/components/events/placesNote"
import Column from "@/components/ui/Column"
import Row from "@/components/ui/Row"
import { useSurface } from "@/components/ui/surface"
import Text from "@/components/ui/Text"
import Touchable from "@/components/ui/Touchable"
import { colors, radius, space } from "@/theme"
import type { Standing } from "./standing"

interface Props {
  event: EventDetail
  distance: Distance
  standing: Standing
  price: string
  selected: boolean
  disabled?: boolean
  onPress: () => void
}

const availability = ({ placesLeft }: Distance, { entryId, soldOut }: Standing): string | false => {
  if (entryId) return "Entered"
  if (soldOut) return "Sold out"
  const note = placesNote(placesLeft)
  return note?.tone === "warning" && note.label
}

const DistanceOption = ({ event, distance, standing, price, selected, ...props }: Props) => {
  const surface = useSurface()
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={{ padding: space.md, borderRadius: radius.md, borderWidth: 2, borderColor: selected ? surface.button : surface.inset, backgroundColor: surface.inset }}
      {...props}
    >
      <Row gap="md">
        <View style={{ width: 20, height: 20, borderRadius: radius.pill, borderWidth: selected ? 6 : 2, borderColor: selected ? surface.button : colors.outline }} />
        <Column gap="none" fill>
          <Text variant="strong">{distance.name}</Text>
          <Text variant="small" tone="muted">{[formatDayAndTime(distance.startTime, event.timezone), availability(distance, standing)].filter(Boolean).join(" · ")}</Text>
        </Column>
        <Text variant="heading">{price}</Text>
      </Row>
    </Touchable>
  )
}

export default DistanceOption
