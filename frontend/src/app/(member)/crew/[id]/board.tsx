import { useLocalSearchParams } from "expo-router"
import BoardScreen from "@/components/board/BoardScreen"

const BoardPage = () => <BoardScreen eventId={useLocalSearchParams<{ id: string }>().id} />

export default BoardPage
