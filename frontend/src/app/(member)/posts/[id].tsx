import { useLocalSearchParams } from "expo-router"
import PostScreen from "@/components/feed/PostScreen"

const PostPage = () => <PostScreen postId={useLocalSearchParams<{ id: string }>().id} />

export default PostPage
