import { useLocalSearchParams } from "expo-router"
import RaceAlertScreen from "@/components/schedule/RaceAlertScreen"

const RaceAlertPage = () => <RaceAlertScreen eventId={useLocalSearchParams<{ id: string }>().id} />

export default RaceAlertPage
