import { links } from "@racefinder/shared/rules/links"
import { signInInput } from "@racefinder/shared/schemas/user"
import { router } from "expo-router"
import SubmitButton from "@/components/forms/SubmitButton"
import TextField from "@/components/forms/TextField"
import Card from "@/components/ui/Card"
import { useZodForm } from "@/hooks/useZodForm"
import { signIn } from "@/services/accountService"
import { openSession } from "@/store/session"

const SignInForm = ({ next }: { next?: string }) => {
  const { control, submitWith } = useZodForm(signInInput, { email: "", password: "" })
  const submit = submitWith(async (values) => {
    await openSession(await signIn(values))
    router.replace(next ?? links.discover)
  })
  return (
    <Card>
      <TextField control={control} name="email" label="Email" inputMode="email" autoComplete="email" autoCapitalize="none" />
      <TextField control={control} name="password" label="Password" secureTextEntry autoComplete="current-password" onSubmitEditing={submit} />
      <SubmitButton control={control} label="Sign in" onPress={submit} />
    </Card>
  )
}

export default SignInForm
