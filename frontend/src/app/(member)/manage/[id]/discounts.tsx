import { useLocalSearchParams } from "expo-router"
import DiscountsScreen from "@/components/entrants/DiscountsScreen"

const DiscountsPage = () => {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <DiscountsScreen eventId={id} />
}

export default DiscountsPage
