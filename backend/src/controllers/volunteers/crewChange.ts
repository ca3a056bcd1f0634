import { eq, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps"
import { conflict, found } from "../../core/errors"
import { directorsOf, type EventAccess, requireDirector } from "../../core/permissions/events"
import { requireShift, type ShiftAccess } from "../../core/permissions/shifts"
import type { Db } from "../../db/database"
import { isAnyOf, selectRows } from "../../db/queries"
import type { UserRow } from "../../db/schema/accounts"
import type { EventRow } from "../../db/schema/events"
import { assignments, type ShiftRow, shifts } from "../../db/schema/volunteers"

/** A transaction that holds one event's crew lock. */
export interface CrewChange {
  deps: Deps
  tx: Db
  event: EventRow
  now: Date
  /** Null when nobody in particular caused it. */
  actor: UserRow | null
}

export type PlanChange = CrewChange & EventAccess & { actor: UserRow }
export type ShiftChange = PlanChange & ShiftAccess

/** Changes to an event's crew take turns, so slots are counted safely and a move between two shifts cannot deadlock. */
export const lockCrew = async (tx: Db, eventId: string): Promise<void> => {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`crew:${eventId}`}, 0))`)
}

/** For a director's change to the plan as a whole. */
export const changePlan = <Outcome>(deps: Deps, actor: UserRow, eventId: string, work: (change: PlanChange) => Promise<Outcome>): Promise<Outcome> =>
  deps.db.transaction(async (tx) => {
    await lockCrew(tx, eventId)
    return work({ deps, tx, actor, now: deps.clock.now(), ...await requireDirector(tx, actor, eventId) })
  })

/** Reads the shift once the lock is held. `work` must ask for the permission that it needs. */
export const changeShift = <Outcome>(deps: Deps, actor: UserRow, shiftId: string, work: (change: ShiftChange) => Promise<Outcome>): Promise<Outcome> =>
  deps.db.transaction(async (tx) => {
    await lockCrew(tx, found(await tx.select({ eventId: shifts.eventId }).from(shifts).where(eq(shifts.id, shiftId)), "shift").eventId)
    return work({ deps, tx, actor, now: deps.clock.now(), ...await requireShift(tx, actor, shiftId) })
  })

export const requireNotCancelled = ({ status }: EventRow): void => {
  if (status === "cancelled") throw conflict("event_cancelled", "This race is cancelled, and so are its shifts.")
}

export const requireRecruiting = ({ event, now }: Pick<CrewChange, "event" | "now">, shift?: ShiftRow): void => {
  requireNotCancelled(event)
  if (event.status === "draft") throw conflict("not_published", "Publish the race first. Until then only its directors can see it.")
  if (shift && shift.endsAt <= now) throw conflict("shift_over", "This shift is over.")
}

export const directorIds = async ({ tx, event }: CrewChange): Promise<string[]> =>
  (await selectRows<{ user_id: string }>(tx, directorsOf(event.id))).map((director) => director.user_id)

/** Refreshes the screens of all who have to do with these shifts. `movedIds` joined or left one, so their threads changed too. */
export const announce = async (change: CrewChange, changed: ShiftRow[], movedIds: string[] = []): Promise<void> => {
  const { deps: { live }, tx, event } = change
  const involved = await selectRows<{ user_id: string }>(tx, sql`
    select ${assignments.userId} from ${assignments} where ${isAnyOf(assignments.shiftId, changed.map(({ id }) => id))} union ${directorsOf(event.id)}`)
  live.touchEvent(tx, event.id, "shifts", "crew", "board")
  live.touchUsers(tx, [...involved.map((row) => row.user_id), ...changed.flatMap(({ leadId }) => leadId ?? [])], "myShifts", "calendar")
  live.touchUsers(tx, movedIds, "myShifts", "calendar", "threads")
}
