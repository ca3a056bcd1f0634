import { useLocalSearchParams } from "expo-router"
import ReportsScreen from "@/components/feed/ReportsScreen"

const EventReportsPage = () => <ReportsScreen eventId={useLocalSearchParams<{ id: string }>().id} />

export default EventReportsPage
