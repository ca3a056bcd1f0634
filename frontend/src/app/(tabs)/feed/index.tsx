export { default } from "@/components/feed/FeedScreen"
