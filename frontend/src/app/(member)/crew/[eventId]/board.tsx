import { useLocalSearchParams } from "expo-router"
import BoardScreen from "@/components/board/BoardScreen"

const BoardPage = () => <BoardScreen eventId={useLocalSearchParams<{ eventId: string }>().eventId} />

export default BoardPage
