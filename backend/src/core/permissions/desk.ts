import type { Db } from "../../db/database"
import { forbidden } from "../errors"
import { type CheckInWindow, checkInWindows } from "./checkIn"
import { type EventAccess, requireVisibleEvent } from "./events"

/** Lets in whoever has any time at the check-in desk, and says which times: null for a director, who has all. */
export const requireCheckInRole = async (db: Db, user: { id: string }, eventId: string): Promise<EventAccess & { windows: CheckInWindow[] | null }> => {
  const access = await requireVisibleEvent(db, user, eventId)
  const windows = access.isDirector ? null : await checkInWindows(db, user, eventId)
  if (windows?.length === 0) throw forbidden("Only directors and check-in volunteers can do this.")
  return { ...access, windows }
}
