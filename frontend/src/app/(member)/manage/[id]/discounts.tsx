import { useLocalSearchParams } from "expo-router"
import DiscountsScreen from "@/components/entrants/DiscountsScreen"

const DiscountsPage = () => <DiscountsScreen eventId={useLocalSearchParams<{ id: string }>().id} />

export default DiscountsPage
