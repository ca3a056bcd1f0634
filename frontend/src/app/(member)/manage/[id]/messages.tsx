import { useLocalSearchParams } from "expo-router"
import MessagingScreen from "@/components/broadcasts/MessagingScreen"

const MessagesPage = () => <MessagingScreen eventId={useLocalSearchParams<{ id: string }>().id} />

export default MessagesPage
