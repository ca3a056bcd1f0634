import { eraseClosedAccounts } from "../controllers/accounts/erasure"
import { sweepUnusedPhotos } from "../controllers/media/unusedPhotos"
import { every } from "./job"

export const accountJobs = [
  every(3600, "eraseClosedAccounts", eraseClosedAccounts),
  every(6 * 3600, "sweepUnusedPhotos", sweepUnusedPhotos),
]
