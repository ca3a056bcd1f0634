import type { Job } from "./job"

export const registrationJobs: Job[] = []
