import type { Job } from "./job"

export const accountJobs: Job[] = []
