export { default } from "@/components/calendar/CalendarScreen"
