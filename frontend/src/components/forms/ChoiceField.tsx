import { type FieldValues, useController } from "react-hook-form"
import Chip from "@/components/ui/Chip"
import type { IconName } from "@/components/ui/icons"
import Row from "@/components/ui/Row"
import type { Option } from "@/components/ui/Segmented"
import FieldFrame, { type FieldProps } from "./FieldFrame"

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly (Option<unknown> & { icon?: IconName })[]
}

/** One choice from a few, as chips. */
const ChoiceField = <Values extends FieldValues>({ control, name, label, hint, options }: Props<Values>) => {
  const { field, fieldState: { error } } = useController({ control, name })
  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <Row wrap role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
        {options.map(({ value, ...chip }) => <Chip key={String(value)} role="radio" selected={value === field.value} onPress={() => field.onChange(value)} {...chip} />)}
      </Row>
    </FieldFrame>
  )
}

export default ChoiceField
