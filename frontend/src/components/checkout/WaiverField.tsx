import type { EventDetail } from "@racefinder/shared/schemas/event"
import { type Control, useController } from "react-hook-form"
import Card from "@/components/ui/Card"
import Text from "@/components/ui/Text"
import Toggle from "@/components/ui/Toggle"
import type { CheckoutValues } from "./checkoutForm"

const WaiverField = ({ control, event: { waiverText, waiverVersion } }: { control: Control<CheckoutValues>, event: EventDetail }) => {
  const { field, fieldState: { error } } = useController({ control, name: "waiverVersion" })
  return waiverText ? (
    <Card title="Waiver">
      <Text variant="small" selectable>{waiverText}</Text>
      <Toggle label="I accept the waiver" value={field.value === waiverVersion} onChange={(accepted) => field.onChange(accepted ? waiverVersion : null)} />
      {error && <Text variant="small" tone="danger" role="alert">{error.message}</Text>}
    </Card>
  ) : null
}

export default WaiverField
