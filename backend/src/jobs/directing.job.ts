import type { Job } from "./job"

export const directingJobs: Job[] = []
