import Screen from "@/components/layout/Screen"

const NotificationsPage = () => <Screen title="Notifications" />

export default NotificationsPage
