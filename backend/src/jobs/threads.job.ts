import type { Job } from "./job"

export const threadJobs: Job[] = []
