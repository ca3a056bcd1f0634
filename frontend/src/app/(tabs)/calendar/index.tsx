import Screen from "@/components/layout/Screen"

const CalendarPage = () => <Screen title="My calendar" />

export default CalendarPage
