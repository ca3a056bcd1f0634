import { aroundCentre, shortPlace } from "@racefinder/shared/rules/discoverFilters"
import { useState } from "react"
import Button from "@/components/ui/Button"
import Notice from "@/components/ui/Notice"
import type { Discover } from "@/hooks/useDiscover"
import { useLocate } from "@/hooks/usePlaces"
import PlaceSheet from "./PlaceSheet"

const LocationPrompt = ({ discover }: { discover: Discover }) => {
  const [typing, setTyping] = useState(false)
  const locate = useLocate((place) => discover.change(aroundCentre(place)))
  const meanwhile = discover.centre ? `Until you say, here is what's on around ${shortPlace(discover.centre.label)}.` : "Share your location or type a place to see races near you."
  return (
    <>
      <Notice tone="warning" icon="locate" title="Where do you run?" message={locate.error?.message ?? meanwhile}>
        {!locate.error && <Button label="Use my location" writes busy={locate.isPending} onPress={() => locate.mutate()} />}
        <Button label="Type a place" variant={locate.error ? "primary" : "plain"} onPress={() => setTyping(true)} />
      </Notice>
      {typing && <PlaceSheet discover={discover} onClose={() => setTyping(false)} />}
    </>
  )
}

export default LocationPrompt
