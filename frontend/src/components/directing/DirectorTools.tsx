import { links } from "@racefinder/shared/rules/links"
import type { EventDetail } from "@racefinder/shared/schemas/event"
import { StyleSheet } from "react-native"
import Card from "@/components/ui/Card"
import Icon from "@/components/ui/Icon"
import type { IconName } from "@/components/ui/icons"
import Row from "@/components/ui/Row"
import Section from "@/components/ui/Section"
import Text from "@/components/ui/Text"
import { space, surfaces } from "@/theme"

const TOOLS: { label: string, icon: IconName, page: (eventId: string) => string, forDrafts?: boolean }[] = [
  { label: "Entrants", icon: "ticket", page: links.entrants },
  { label: "Message athletes", icon: "megaphone", page: links.broadcasts },
  { label: "Volunteers", icon: "volunteer", page: links.roster, forDrafts: true },
  { label: "Message board", icon: "board", page: links.board, forDrafts: true },
  { label: "Race-day console", icon: "qr", page: links.console },
  { label: "Race alert", icon: "alert", page: links.raceAlert },
  { label: "Results", icon: "trophy", page: links.resultsEntry },
  { label: "Discount codes", icon: "discount", page: links.discounts, forDrafts: true },
  { label: "Reported content", icon: "flag", page: links.eventReports },
]

const DirectorTools = ({ event }: { event: EventDetail }) => (
  <Section title="Tools">
    <Row wrap align="stretch">
      {TOOLS.filter((tool) => tool.forDrafts || event.status !== "draft").map(({ label, icon, page }) => (
        <Card key={label} href={page(event.id)} style={styles.tile}>
          <Icon name={icon} size={24} color={surfaces.card.link} />
          <Text variant="label" center style={{ maxWidth: "100%" }}>{label}</Text>
        </Card>
      ))}
    </Row>
  </Section>
)

const styles = StyleSheet.create({
  tile: { flexBasis: "30%", flexGrow: 1, minHeight: 88, alignItems: "center", justifyContent: "center", gap: space.xs, padding: space.sm },
})

export default DirectorTools
