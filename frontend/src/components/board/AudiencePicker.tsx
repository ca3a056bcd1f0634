import type { AudienceChoice, AudienceInput } from "@racefinder/shared/schemas/thread"
import FieldFrame from "@/components/forms/FieldFrame"
import Chip from "@/components/ui/Chip"
import Row from "@/components/ui/Row"

interface Props {
  choices: AudienceChoice[]
  value: AudienceInput | undefined
  onChange: (audience: AudienceInput) => void
  error?: string
}

const groupOf = ({ role, label }: AudienceChoice): string => role ?? label

/** First the crew, the directors or a role; then, within a role, all its shifts or one. */
const AudiencePicker = ({ choices, value, onChange, error }: Props) => {
  const chosen = choices.find(({ audience }) => JSON.stringify(audience) === JSON.stringify(value))
  const groups = choices.filter((choice, index) => choices.findIndex((other) => groupOf(other) === groupOf(choice)) === index)
  const withinRole = chosen?.role ? choices.filter(({ role }) => role === chosen.role) : []
  const chips = (label: string, options: AudienceChoice[], nameOf: (choice: AudienceChoice) => string) => (
    <Row wrap role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
      {options.map((option, index) => (
        <Chip key={index} role="radio" label={nameOf(option)} selected={chosen !== undefined && nameOf(option) === nameOf(chosen)} onPress={() => onChange(option.audience)} />
      ))}
    </Row>
  )
  return (
    <>
      <FieldFrame label="Who sees it" error={error} hint="Directors see every thread.">{chips("Who sees it", groups, groupOf)}</FieldFrame>
      {withinRole.length > 0 && (
        <FieldFrame label="Which shift">
          {chips("Which shift", withinRole, ({ audience, label, role }) => audience.kind === "role" ? "All shifts" : label.replace(`${role}, `, ""))}
        </FieldFrame>
      )}
    </>
  )
}

export default AudiencePicker
