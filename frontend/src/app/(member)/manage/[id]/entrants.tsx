import { useLocalSearchParams } from "expo-router"
import EntrantsScreen from "@/components/entrants/EntrantsScreen"

const EntrantsPage = () => {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EntrantsScreen eventId={id} />
}

export default EntrantsPage
