import { formatMoney } from "@racefinder/shared/rules/money"
import { handEntryInput, type HandEntryInput } from "@racefinder/shared/schemas/entrant"
import type { EventDetail } from "@racefinder/shared/schemas/event"
import { useState } from "react"
import { useWatch } from "react-hook-form"
import { GENDERS, SHIRT_SIZES } from "@/components/entries/athleteOptions"
import ChoiceField from "@/components/forms/ChoiceField"
import DateField from "@/components/forms/DateField"
import FormSheet from "@/components/forms/FormSheet"
import TextField from "@/components/forms/TextField"
import { useEntrantAction } from "@/hooks/useEntrants"
import { useZodForm } from "@/hooks/useZodForm"
import { addEntrant } from "@/services/entrantService"

const newRequestKey = (): string => `${Date.now()}-${Math.random()}`

const AddEntrantSheet = ({ event, onClose }: { event: EventDetail, onClose: () => void }) => {
  const [requestKey] = useState(newRequestKey)
  const form = useZodForm(handEntryInput, {
    requestKey, distanceId: event.distances[0]?.id, athleteName: "", payment: "cash", email: null, birthDate: null, gender: null, emergencyContact: null, shirtSize: null,
  })
  const { control } = form
  const add = useEntrantAction(event.id, (values: HandEntryInput) => addEntrant(event.id, values), "The entry has been added.")
  const distanceId = useWatch({ control, name: "distanceId" })
  const fee = formatMoney(event.distances.find(({ id }) => id === distanceId)?.currentFeeCents ?? 0, event.currency)
  return (
    <FormSheet title="Add an entry" form={form} submitLabel="Add entry" onSubmit={add.submit} onClose={onClose}>
      <TextField control={control} name="athleteName" label="Name" autoCapitalize="words" />
      <ChoiceField control={control} name="distanceId" label="Distance" options={event.distances.map(({ id, name }) => ({ value: id, label: name }))} />
      <ChoiceField control={control} name="payment" label="Payment" options={[{ value: "cash", label: `Cash, ${fee}` }, { value: "free", label: "Free" }]} />
      <TextField control={control} name="email" label="Email (optional)" hint="Their ticket is sent here." nullable inputMode="email" autoCapitalize="none" />
      <TextField control={control} name="emergencyContact" label="Emergency contact (optional)" nullable />
      <DateField control={control} name="birthDate" label="Birth date (optional)" nullable />
      <ChoiceField control={control} name="gender" label="Gender (optional)" options={GENDERS} />
      <ChoiceField control={control} name="shirtSize" label="Shirt size" options={SHIRT_SIZES} />
    </FormSheet>
  )
}

export default AddEntrantSheet
