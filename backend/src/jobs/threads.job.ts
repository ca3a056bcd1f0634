import { notifyOfUnread } from "../controllers/threads/unreadNotices"
import { every } from "./job"

export const threadJobs = [every(2, "notifyOfUnread", notifyOfUnread)]
