import { links } from "@racefinder/shared/rules/links"
import { useUnstableGlobalHref } from "expo-router"
import type { ReactNode } from "react"
import { useUserId } from "@/hooks/useSession"
import GoTo from "./GoTo"

/** Sends a visitor to Sign in, which returns here afterwards. */
const MembersOnly = ({ children }: { children: ReactNode }) => {
  const here = useUnstableGlobalHref()
  return useUserId() ? children : <GoTo href={links.signIn(here)} />
}

export default MembersOnly
