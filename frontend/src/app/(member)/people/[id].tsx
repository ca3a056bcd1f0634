import { useLocalSearchParams } from "expo-router"
import ProfileScreen from "@/components/people/ProfileScreen"

const ProfilePage = () => <ProfileScreen userId={useLocalSearchParams<{ id: string }>().id} />

export default ProfilePage
