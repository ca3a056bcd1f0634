export { default } from "@/components/entries/PaymentReturn"
