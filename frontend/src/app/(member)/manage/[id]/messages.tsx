import { links } from "@racefinder/shared/rules/links"
import { useLocalSearchParams } from "expo-router"
import AthleteMessaging from "@/components/broadcasts/AthleteMessaging"
import Screen from "@/components/layout/Screen"
import Loaded from "@/components/ui/Loaded"
import { useEvent } from "@/hooks/useEvent"

const MessagesPage = () => {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useEvent(id)
  return (
    <Screen title="Athlete messaging" subtitle={query.data?.title} back={links.manage(id)} width="wide">
      <Loaded query={query}>{(event) => <AthleteMessaging event={event} />}</Loaded>
    </Screen>
  )
}

export default MessagesPage
