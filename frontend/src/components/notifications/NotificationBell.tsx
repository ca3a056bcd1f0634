import { links } from "@racefinder/shared/rules/links"
import IconButton from "@/components/ui/IconButton"

const NotificationBell = () => <IconButton icon="bell" label="Notifications" href={links.notifications} />

export default NotificationBell
