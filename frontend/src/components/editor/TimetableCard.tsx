import { firstStartOf } from "@racefinder/shared/rules/eventTimes"
import { dateIn, formatDate, zoneName } from "@racefinder/shared/rules/time"
import { localDate } from "@racefinder/shared/schemas/common"
import { useState } from "react"
import { useFormState, useWatch } from "react-hook-form"
import DateBox from "@/components/forms/DateBox"
import DateTimeField from "@/components/forms/DateTimeField"
import FieldFrame from "@/components/forms/FieldFrame"
import Card from "@/components/ui/Card"
import { useNow } from "@/hooks/useNow"
import type { EditorForm } from "./editorValues"
import { changeRaceDate } from "./formEdits"

const TimetableCard = ({ form }: { form: EditorForm }) => {
  const { control } = form
  const [distances, zone] = useWatch({ control, name: ["distances", "timezone"] })
  const { submitCount } = useFormState({ control })
  const today = dateIn(useNow(), zone)
  // The race's date is its first start's, so only a half-typed one is held here.
  const [halfTyped, setHalfTyped] = useState<string | null>(null)
  const first = firstStartOf(distances)
  const date = first && dateIn(first, zone)

  const type = (text: string): void => {
    const isDate = localDate.safeParse(text).success
    setHalfTyped(isDate ? null : text)
    if (isDate) changeRaceDate(form, text)
  }
  const error = halfTyped?.length === 10 || (!date && submitCount > 0) ? "Enter a date as YYYY-MM-DD" : undefined
  const hint = date && `${formatDate(date)}${date < today ? ", which has passed" : ""}. Changing it moves every start.`

  return (
    <Card title="When">
      <FieldFrame label="Race date" hint={hint} error={error}>
        <DateBox label="Race date" invalid={!!error} value={halfTyped ?? date ?? ""} onChange={type} />
      </FieldFrame>
      <DateTimeField control={control} name="registrationClosesAt" label="Entries close" zone={zone} hint={`${zoneName(zone)}. Leave empty to close at the first start.`} />
      <DateTimeField control={control} name="customEndsAt" label="Event ends" zone={zone} hint="Leave empty for 48 hours after the last start." />
    </Card>
  )
}

export default TimetableCard
