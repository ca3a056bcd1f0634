import { ENTRANT_GROUPS, type EntrantFilter } from "@racefinder/shared/schemas/entrant"
import type { Distance } from "@racefinder/shared/schemas/event"
import { ScrollView } from "react-native"
import Chip from "@/components/ui/Chip"
import Row from "@/components/ui/Row"
import { space } from "@/theme"

const GROUP_LABELS: Record<EntrantFilter["group"], string> = {
  paid: "Entered", checkedIn: "Checked in", notCheckedIn: "Not checked in", withdrawn: "Withdrawn", refundOwed: "Refund owed",
}

const EntrantFilters = ({ distances, filter, onChange }: { distances: Distance[], filter: EntrantFilter, onChange: (filter: EntrantFilter) => void }) => (
  <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: space.lg }}>
    <Row role="radiogroup" aria-label="Status">
      {ENTRANT_GROUPS.map((group) => <Chip key={group} role="radio" label={GROUP_LABELS[group]} selected={filter.group === group} onPress={() => onChange({ ...filter, group })} />)}
    </Row>
    <Row>
      {distances.length > 1 && distances.map(({ id, name }) => (
        <Chip key={id} label={name} selected={filter.distanceId === id} onPress={() => onChange({ ...filter, distanceId: filter.distanceId === id ? undefined : id })} />
      ))}
    </Row>
  </ScrollView>
)

export default EntrantFilters
