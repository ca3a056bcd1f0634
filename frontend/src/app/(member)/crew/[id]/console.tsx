import { useLocalSearchParams } from "expo-router"
import ConsoleScreen from "@/components/raceDay/ConsoleScreen"

const ConsolePage = () => <ConsoleScreen eventId={useLocalSearchParams<{ id: string }>().id} />

export default ConsolePage
