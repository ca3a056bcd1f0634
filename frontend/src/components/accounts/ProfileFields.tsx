import type { Place } from "@racefinder/shared/schemas/place"
import { useWatch } from "react-hook-form"
import ChoiceField from "@/components/forms/ChoiceField"
import TextField from "@/components/forms/TextField"
import ToggleField from "@/components/forms/ToggleField"
import PlaceSearch from "@/components/places/PlaceSearch"
import Button from "@/components/ui/Button"
import Row from "@/components/ui/Row"
import type { ZodForm } from "@/hooks/useZodForm"
import type { ProfileValues } from "./profileForm"

const UNITS = [{ value: "km", label: "Kilometres" }, { value: "mi", label: "Miles" }]

/** What profile setup and Account both ask. */
const ProfileFields = ({ form: { control, setValue } }: { form: ZodForm<ProfileValues> }) => {
  const [homeLat, homeLabel] = useWatch({ control, name: ["homeLat", "homeLabel"] })
  const setHome = (place: Place | null): void => {
    setValue("homeLat", place?.lat ?? null, { shouldDirty: true })
    setValue("homeLon", place?.lon ?? null, { shouldDirty: true })
    setValue("homeLabel", place?.label ?? null, { shouldDirty: true })
  }
  const hasHome = homeLat !== null
  return (
    <>
      <TextField control={control} name="displayName" label="Name" hint="Shown on start lists, results and posts." autoComplete="name" autoCapitalize="words" />
      <PlaceSearch label="Home location" hint="Optional. Discover starts here, and nobody else sees it." value={hasHome ? { label: homeLabel ?? "A saved position" } : null} onChange={setHome} />
      {hasHome && <Row><Button label="Remove home" icon="close" variant="plain" onPress={() => setHome(null)} /></Row>}
      <ChoiceField control={control} name="units" label="Units" options={UNITS} />
      <ToggleField control={control} name="approveFollowers" label="Approve new followers" hint="People wait for your yes before they see your posts and races." />
    </>
  )
}

export default ProfileFields
