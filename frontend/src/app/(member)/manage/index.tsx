export { default } from "@/components/directing/Dashboard"
