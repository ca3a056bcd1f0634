import { SERVING_STATUSES } from "@racefinder/shared/schemas/volunteerStatus"
import { eq, type SQL, sql } from "drizzle-orm"
import { oneOf } from "../../db/columns"
import type { Db } from "../../db/database"
import { subquery } from "../../db/queries"
import { type EventRow, events } from "../../db/schema/events"
import { assignments } from "../../db/schema/volunteers"
import { forbidden, found, notFound } from "../errors"
import type { IdOperand } from "./people"

/** Holds for an assignment that fills a slot. */
export const isServing = oneOf(assignments.status, SERVING_STATUSES)

/** Rows of (user_id): the owner and the co-directors. */
export const directorsOf = (eventId: IdOperand): SQL => sql`(
  select owned.owner_id as user_id from events owned where owned.id = ${eventId}
  union all select co.user_id from co_directors co where co.event_id = ${eventId})`

/** Rows of (user_id): directors, shift leads and serving volunteers. */
export const crewOf = (eventId: IdOperand): SQL => sql`(
  ${directorsOf(eventId)}
  union select led.lead_id from shifts led where led.event_id = ${eventId} and led.lead_id is not null
  union select assignments.user_id from assignments join shifts served on served.id = assignments.shift_id
    where served.event_id = ${eventId} and ${isServing})`

export const directsEvent = (userId: IdOperand, eventId: IdOperand): SQL<boolean> =>
  subquery(sql`exists (select 1 from ${directorsOf(eventId)} director where director.user_id = ${userId})`)

export const isOnCrew = (userId: IdOperand, eventId: IdOperand): SQL<boolean> =>
  subquery(sql`exists (select 1 from ${crewOf(eventId)} member where member.user_id = ${userId})`)

export interface EventAccess {
  event: EventRow
  isOwner: boolean
  isDirector: boolean
  /** Directors are crew too. */
  isCrew: boolean
}

type Asker = { id: string }

interface AccessOptions {
  /** Makes other edits of the event wait until the transaction ends. */
  lock?: boolean
}

/** Loads an event as this user may know it. One that was never published exists only for its directors. */
export const requireVisibleEvent = async (db: Db, user: Asker | null, eventId: string, { lock }: AccessOptions = {}): Promise<EventAccess> => {
  const query = db.select({
    event: events,
    isDirector: user ? directsEvent(user.id, eventId) : sql<boolean>`false`,
    isCrew: user ? isOnCrew(user.id, eventId) : sql<boolean>`false`,
  }).from(events).where(eq(events.id, eventId))
  const access = found(await (lock ? query.for("no key update") : query), "race")
  if (!access.event.publishedAt && !access.isDirector) throw notFound("race")
  return { ...access, isOwner: access.event.ownerId === user?.id }
}

const requiring = (role: "isOwner" | "isDirector" | "isCrew", refusal: string) =>
  async (db: Db, user: Asker, eventId: string, options?: AccessOptions): Promise<EventAccess> => {
    const access = await requireVisibleEvent(db, user, eventId, options)
    if (!access[role]) throw forbidden(refusal)
    return access
  }

export const requireOwner = requiring("isOwner", "Only the race's owner can do this.")
export const requireDirector = requiring("isDirector", "Only the race's directors can do this.")
export const requireCrew = requiring("isCrew", "Only the race's crew can see this.")
