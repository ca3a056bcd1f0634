export { default } from "@/components/feed/ReportsScreen"
