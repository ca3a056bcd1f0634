import { DAY, HOUR, shifted } from "@racefinder/shared/rules/time"
import { and, eq, or, type SQL, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { subquery } from "../../db/queries"
import { events } from "../../db/schema/events"
import { assignments, type ShiftRow, shifts } from "../../db/schema/volunteers"
import { forbidden, found } from "../errors"
import { type EventAccess, isServing, requireVisibleEvent } from "./events"

type Asker = { id: string }

export interface CheckInWindow {
  /** From here until `until`, the start list may be stored on the device. */
  rosterFrom: Date
  from: Date
  until: Date
}

/** When this user may check athletes in as a volunteer or lead, earliest first. Directors need no window. */
export const checkInWindows = async (db: Db, user: Asker, eventId: string): Promise<CheckInWindow[]> => {
  const serves = sql`exists (select 1 from assignments where ${assignments.shiftId} = ${shifts.id} and ${assignments.userId} = ${user.id} and ${isServing})`
  const held = await db.select({ startsAt: shifts.startsAt, endsAt: shifts.endsAt }).from(shifts).innerJoin(events, eq(events.id, shifts.eventId))
    .where(and(eq(shifts.eventId, eventId), eq(shifts.canCheckIn, true), sql`${events.status} in ('published', 'completed')`, or(eq(shifts.leadId, user.id), serves)))
    .orderBy(shifts.startsAt)
  return held.map(({ startsAt, endsAt }) => ({ rosterFrom: shifted(startsAt, -DAY), from: shifted(startsAt, -HOUR), until: shifted(endsAt, HOUR) }))
}

const requiringWindow = (opens: "from" | "rosterFrom", outsideWindow: string) => async (db: Db, user: Asker, eventId: string, at: Date): Promise<EventAccess> => {
  const access = await requireVisibleEvent(db, user, eventId)
  if (access.isDirector) return access
  const windows = await checkInWindows(db, user, eventId)
  if (windows.length === 0) throw forbidden("Only directors and check-in volunteers can do this.")
  if (!windows.some((window) => window[opens] <= at && at <= window.until)) throw forbidden(outsideWindow, "outside_shift")
  return access
}

export const requireCheckInPower = requiringWindow("from", "Check-in works from an hour before your shift until an hour after it.")
export const requireStartListPower = requiringWindow("rosterFrom", "The start list opens 24 hours before your shift and closes an hour after it.")

export interface ShiftAccess extends EventAccess {
  shift: ShiftRow
  /** A director, or this shift's lead. */
  manages: boolean
}

/** Loads a shift with what this user is to it. Whether they may see an invite-only one is `seesShift`. */
export const requireShift = async (db: Db, user: Asker, shiftId: string): Promise<ShiftAccess> => {
  const shift = found(await db.select().from(shifts).where(eq(shifts.id, shiftId)), "shift")
  const access = await requireVisibleEvent(db, user, shift.eventId)
  return { ...access, shift, manages: access.isDirector || shift.leadId === user.id }
}

export const requireManages = ({ manages }: ShiftAccess): void => {
  if (!manages) throw forbidden("Only the race's directors and this shift's lead can do this.")
}

export const requireDirects = ({ isDirector }: EventAccess, action: string): void => {
  if (!isDirector) throw forbidden(`Only the race's directors can ${action}.`)
}

/** The shifts whose people this user may see: all of them for a director, and their own for a lead. */
export const requireManagedShifts = async (db: Db, user: Asker, eventId: string): Promise<EventAccess & { managed: SQL }> => {
  const access = await requireVisibleEvent(db, user, eventId)
  const ofEvent = eq(shifts.eventId, eventId)
  if (access.isDirector) return { ...access, managed: ofEvent }
  const managed = sql`${ofEvent} and ${eq(shifts.leadId, user.id)}`
  if (await db.$count(shifts, managed) === 0) throw forbidden("Only the race's directors and shift leads can see this.")
  return { ...access, managed }
}

/** Holds for a shift that this user may see and ask to join, without a link. */
export const seesShift = (user: Asker | null, { isDirector, isCrew }: Pick<EventAccess, "isDirector" | "isCrew">): SQL<boolean> => subquery(sql`
  ${isDirector}::boolean or not ${shifts.inviteOnly} or (${isCrew}::boolean and ${shifts.helpAskedAt} is not null)
  or coalesce(${shifts.leadId} = ${user?.id ?? null}, false)
  or exists (select 1 from assignments own where own.shift_id = ${shifts.id} and own.user_id = ${user?.id ?? null})`)
