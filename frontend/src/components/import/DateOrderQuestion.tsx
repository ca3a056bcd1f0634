import { formatDate } from "@racefinder/shared/rules/time"
import { dateOrder, type DateOrder, type ImportPreview } from "@racefinder/shared/schemas/eventImport"
import Card from "@/components/ui/Card"
import Chip from "@/components/ui/Chip"
import Row from "@/components/ui/Row"
import Text from "@/components/ui/Text"

interface Props {
  date: NonNullable<ImportPreview["ambiguousDate"]>
  value: DateOrder | undefined
  onChange: (order: DateOrder) => void
}

const DateOrderQuestion = ({ date, value, onChange }: Props) => (
  <Card title={`Which day is ${date.text}?`}>
    <Text>The date in row {date.row} can be read two ways. Your answer holds for the whole file.</Text>
    <Row wrap role="radiogroup" aria-label="Order of day and month">
      {dateOrder.options.map((order) => <Chip key={order} role="radio" label={formatDate(date[order])} selected={order === value} onPress={() => onChange(order)} />)}
    </Row>
  </Card>
)

export default DateOrderQuestion
