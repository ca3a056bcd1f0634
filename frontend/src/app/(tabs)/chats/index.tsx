import Screen from "@/components/layout/Screen"

const ChatsPage = () => <Screen title="Chats" />

export default ChatsPage
