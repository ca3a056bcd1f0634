export { default } from "@/components/searchAlerts/SearchAlertsScreen"
