import { useLocalSearchParams } from "expo-router"
import EntrantsScreen from "@/components/entrants/EntrantsScreen"

const EntrantsPage = () => <EntrantsScreen eventId={useLocalSearchParams<{ id: string }>().id} />

export default EntrantsPage
