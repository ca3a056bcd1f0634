import { links } from "@racefinder/shared/rules/links"
import { countOf } from "@racefinder/shared/rules/text"
import type { CrewClash } from "@racefinder/shared/schemas/shift"
import { router } from "expo-router"
import { askToConfirm } from "./confirmation"

const NAMED_AT_MOST = 8

/** After shifts got new times, names whoever is now due in two places, and offers to open the shift. */
export const warnOfClashes = async (clashes: CrewClash[]): Promise<void> => {
  const [first] = clashes
  if (!first) return
  const lines = clashes.slice(0, NAMED_AT_MOST).map(({ displayName, description }) => `${displayName} also has ${description}.`)
  if (clashes.length > NAMED_AT_MOST) lines.push(`And ${clashes.length - NAMED_AT_MOST} more.`)
  const title = `Saved, but it clashes for ${countOf(new Set(clashes.map(({ userId }) => userId)).size, "person", "people")}`
  if (await askToConfirm({ title, message: lines.join("\n"), confirmLabel: "See the shift's people", cancelLabel: "Leave it" })) router.navigate(links.shift(first.shiftId))
}
