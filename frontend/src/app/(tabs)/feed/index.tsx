import Screen from "@/components/layout/Screen"

const FeedPage = () => <Screen title="Feed" />

export default FeedPage
