import { links } from "@racefinder/shared/rules/links"
import { useLocalSearchParams } from "expo-router"
import SignInForm from "@/components/accounts/SignInForm"
import Screen from "@/components/layout/Screen"

const SignInPage = () => {
  const { next } = useLocalSearchParams<{ next?: string }>()
  return <Screen title="Sign in" back={links.discover} width="narrow" bare><SignInForm next={next} /></Screen>
}

export default SignInPage
