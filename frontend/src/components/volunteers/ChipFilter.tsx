import { ScrollView } from "react-native"
import Chip from "@/components/ui/Chip"
import Row from "@/components/ui/Row"
import type { Option } from "@/components/ui/Segmented"
import { useIsWide } from "@/hooks/useIsWide"

interface Props<Value> {
  label: string
  allLabel: string
  options: Option<Value>[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

/** One of many, or all. It scrolls sideways on a phone, and is left out when there is no choice. */
const ChipFilter = <Value extends string>({ label, allLabel, options, value, onChange }: Props<Value>) => {
  const isWide = useIsWide()
  const chips = (
    <Row wrap={isWide} role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
      {[{ value: undefined, label: allLabel }, ...options].map((option) => (
        <Chip key={option.value ?? ""} role="radio" label={option.label} selected={option.value === value} onPress={() => onChange(option.value)} />
      ))}
    </Row>
  )
  if (options.length < 2 && value === undefined) return null
  return isWide ? chips : <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">{chips}</ScrollView>
}

export default ChipFilter
