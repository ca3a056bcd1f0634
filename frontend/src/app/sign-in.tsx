import { useLocalSearchParams } from "expo-router"
import SignInScreen from "@/components/accounts/SignInScreen"

const SignInPage = () => <SignInScreen next={useLocalSearchParams<{ next?: string }>().next} />

export default SignInPage
