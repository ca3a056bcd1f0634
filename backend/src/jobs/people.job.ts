import { tellOfEntry, tellOfResults } from "../controllers/people/friendNotices"
import { entryPaid, resultsShown } from "../core/topics"
import { onTopic } from "./job"

export const peopleJobs = [
  onTopic(entryPaid, "tellFriendsOfEntry", (deps, { registrationId }) => tellOfEntry(deps, registrationId), { lane: "bulk" }),
  onTopic(resultsShown, "tellFriendsOfResults", (deps, { eventId, registrationIds }) => tellOfResults(deps, eventId, registrationIds), { lane: "bulk" }),
]
