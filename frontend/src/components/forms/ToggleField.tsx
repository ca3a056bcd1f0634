import { type FieldValues, useController } from "react-hook-form"
import Column from "@/components/ui/Column"
import Text from "@/components/ui/Text"
import Toggle from "@/components/ui/Toggle"
import type { FieldProps } from "./FieldFrame"

const ToggleField = <Values extends FieldValues>({ control, name, ...props }: FieldProps<Values> & { disabled?: boolean }) => {
  const { field, fieldState: { error } } = useController({ control, name })
  return (
    <Column gap="xs">
      <Toggle value={Boolean(field.value)} onChange={field.onChange} {...props} />
      {error && <Text variant="small" tone="danger" role="alert">{error.message}</Text>}
    </Column>
  )
}

export default ToggleField
