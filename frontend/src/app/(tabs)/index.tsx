import Screen from "@/components/layout/Screen"

const DiscoverPage = () => <Screen title="Discover" />

export default DiscoverPage
