import FieldFrame from "@/components/forms/FieldFrame"
import Chip from "@/components/ui/Chip"
import Row from "@/components/ui/Row"

interface Props {
  label: string
  headers: string[]
  value: number | undefined
  onChange: (column: number) => void
  /** Offers "None", as column -1. */
  optional?: boolean
}

const ColumnChoice = ({ label, headers, value, onChange, optional }: Props) => (
  <FieldFrame label={label} error={value === undefined && !optional ? "Choose the column" : undefined}>
    <Row wrap role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
      {optional && <Chip role="radio" label="None" selected={(value ?? -1) === -1} onPress={() => onChange(-1)} />}
      {headers.map((header, column) => <Chip key={column} role="radio" label={header || `Column ${column + 1}`} selected={column === value} onPress={() => onChange(column)} />)}
    </Row>
  </FieldFrame>
)

export default ColumnChoice
