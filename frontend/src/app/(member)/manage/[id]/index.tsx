import { useLocalSearchParams } from "expo-router"
import RaceOverview from "@/components/directing/RaceOverview"

const RaceOverviewPage = () => <RaceOverview eventId={useLocalSearchParams<{ id: string }>().id} />

export default RaceOverviewPage
