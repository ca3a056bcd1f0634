import { useLocalSearchParams } from "expo-router"
import ResultsScreen from "@/components/results/ResultsScreen"

const ResultsPage = () => <ResultsScreen eventId={useLocalSearchParams<{ id: string }>().id} />

export default ResultsPage
