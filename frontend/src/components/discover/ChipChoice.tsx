import Chip from "@/components/ui/Chip"
import Row from "@/components/ui/Row"
import type { Option } from "@/components/ui/Segmented"

interface Props<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** One choice from a few, outside a form. */
const ChipChoice = <Value,>({ label, options, value, onChange }: Props<Value>) => (
  <Row wrap role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
    {options.map((option) => <Chip key={option.label} role="radio" label={option.label} selected={option.value === value} onPress={() => onChange(option.value)} />)}
  </Row>
)

export default ChipChoice
