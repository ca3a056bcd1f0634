import { completeEndedEvents } from "../controllers/directing/lifecycle.controller"
import { every } from "./job"

export const directingJobs = [every(60, "completeEndedEvents", completeEndedEvents)]
