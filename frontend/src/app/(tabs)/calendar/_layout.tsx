export { default } from "@/components/layout/MemberStack"
