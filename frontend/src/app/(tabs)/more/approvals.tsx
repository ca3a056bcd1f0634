export { default } from "@/components/accounts/FeeApprovalsScreen"
