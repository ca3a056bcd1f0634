import type { Job } from "./job"

export const notificationJobs: Job[] = []
