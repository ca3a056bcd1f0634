import type { Job } from "./job"

export const scheduleJobs: Job[] = []
