export { default } from "@/components/accounts/ProviderReturn"
