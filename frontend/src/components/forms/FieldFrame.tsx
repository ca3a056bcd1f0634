import type { ReactNode } from "react"
import type { Control, FieldPath, FieldValues } from "react-hook-form"
import Column from "@/components/ui/Column"
import Text from "@/components/ui/Text"

/** What every field of a form is given. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>
  name: FieldPath<Values>
  label: string
  hint?: string
}

export interface FrameProps {
  label: string
  hint?: string
  error?: string
  /** Shares a Row with its siblings. */
  fill?: boolean
}

/** A label above a control, and its error or hint below. */
const FieldFrame = ({ label, hint, error, fill, children }: FrameProps & { children: ReactNode }) => (
  <Column gap="xs" fill={fill}>
    <Text variant="label">{label}</Text>
    {children}
    {error ? <Text variant="small" tone="danger" role="alert">{error}</Text> : hint ? <Text variant="small" tone="muted">{hint}</Text> : null}
  </Column>
)

export default FieldFrame
