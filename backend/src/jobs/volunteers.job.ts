import type { Job } from "./job"

export const volunteerJobs: Job[] = []
