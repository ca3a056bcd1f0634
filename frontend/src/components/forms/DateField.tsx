import { type FieldValues, useController } from "react-hook-form"
import DateBox from "./DateBox"
import FieldFrame, { type FieldProps } from "./FieldFrame"

/** Holds "YYYY-MM-DD". With `nullable` it holds null while empty. */
const DateField = <Values extends FieldValues>({ control, name, label, hint, nullable }: FieldProps<Values> & { nullable?: boolean }) => {
  const { field: { ref, value, onChange }, fieldState: { error } } = useController({ control, name })
  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <DateBox ref={ref} label={label} invalid={!!error} value={value ?? ""} onChange={(date) => onChange(nullable && date === "" ? null : date)} />
    </FieldFrame>
  )
}

export default DateField
