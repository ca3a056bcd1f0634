import DiscoverScreen from "@/components/discover/DiscoverScreen"

const DiscoverPage = () => <DiscoverScreen />

export default DiscoverPage
