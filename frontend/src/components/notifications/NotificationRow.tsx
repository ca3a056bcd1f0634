import { CATEGORY_WORDS } from "@racefinder/shared/rules/categories"
import { timeIn } from "@racefinder/shared/rules/time"
import type { Notification, NotificationCategory } from "@racefinder/shared/schemas/notification"
import { StyleSheet, View } from "react-native"
import Column from "@/components/ui/Column"
import Icon from "@/components/ui/Icon"
import IconButton from "@/components/ui/IconButton"
import type { IconName } from "@/components/ui/icons"
import Row from "@/components/ui/Row"
import { SurfaceContext } from "@/components/ui/surface"
import Text from "@/components/ui/Text"
import Touchable from "@/components/ui/Touchable"
import { useMarkRead } from "@/hooks/useNotifications"
import { useOnline } from "@/hooks/useOnline"
import { layout } from "@/styles/layout"
import { colors, radius, space, surfaces, tones } from "@/theme"

const ICONS: Record<NotificationCategory, IconName> = {
  newRace: "discover", friend: "people", schedule: "calendar", reminder: "stopwatch", director: "megaphone", volunteer: "volunteer", board: "board", chat: "chat",
}

const NotificationRow = ({ item: { key, category, title, body, link, urgent, read, createdAt }, zone }: { item: Notification, zone: string }) => {
  const markRead = useMarkRead()
  const online = useOnline()
  const mark = (): void => markRead.run({ keys: [key] })
  const surface = read ? "card" : "sheet"
  const tone = tones[urgent ? "danger" : read ? "neutral" : "accent"]
  return (
    <SurfaceContext value={surface}>
      <Row gap="none" align="flex-start" style={{ borderRadius: radius.md, backgroundColor: surfaces[surface].ground }}>
        <Touchable href={link} onPress={read || !online ? undefined : mark} style={[layout.fill, styles.main, !read && { paddingRight: 0 }]}>
          <View style={[layout.centered, styles.icon, { backgroundColor: tone.ground }]}><Icon name={urgent ? "alert" : ICONS[category]} size={20} color={tone.text} /></View>
          <Column gap="xs" fill>
            <Text variant={read ? "body" : "strong"}>{title}</Text>
            {body ? <Text variant="small">{body}</Text> : null}
            <Text variant="caption" tone="muted">{[!read && "New", CATEGORY_WORDS[category].label, timeIn(createdAt, zone)].filter(Boolean).join(" · ")}</Text>
          </Column>
        </Touchable>
        {!read && <IconButton icon="check" label={`Mark as read: ${title}`} color={colors.deepBlue} writes onPress={mark} style={{ margin: space.xs }} />}
      </Row>
    </SurfaceContext>
  )
}

const styles = StyleSheet.create({
  main: { flexDirection: "row", gap: space.md, padding: space.md },
  icon: { width: 40, height: 40, borderRadius: radius.pill },
})

export default NotificationRow
