export { default } from "@/components/import/ImportScreen"
