import { useLocalSearchParams } from "expo-router"
import { ShiftScreen } from "@/components/volunteers/lazyScreens"

const ShiftPage = () => <ShiftScreen shiftId={useLocalSearchParams<{ id: string }>().id} />

export default ShiftPage
