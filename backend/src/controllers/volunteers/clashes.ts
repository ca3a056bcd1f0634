import { describeShift } from "@racefinder/shared/rules/shifts"
import { formatDayAndTime } from "@racefinder/shared/rules/time"
import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import { conflict } from "../../core/errors"
import type { IdOperand } from "../../core/permissions/people"
import type { Db } from "../../db/database"
import { isAnyOf, selectRows } from "../../db/queries"
import { entryEnd } from "../calendar/calendarRows"

/** Rows of what keeps a user busy: shifts that they serve or lead, and races that they have entered. */
const commitmentsOf = (userId: IdOperand): SQL => sql`(
  select s.id as shift_id, s.event_id, s.role as name, s.starts_at, s.ends_at from assignments a join shifts s on s.id = a.shift_id
    where a.user_id = ${userId} and a.status in ('confirmed', 'arrived')
  union select s.id, s.event_id, s.role, s.starts_at, s.ends_at from shifts s where s.lead_id = ${userId}
  union all select null, r.event_id, d.name, d.start_time, ${entryEnd}
    from registrations r join distances d on d.id = r.distance_id where r.user_id = ${userId} and r.status = 'paid')`

/** The FROM and WHERE of a user's clashes with the shift called `target`. Back-to-back spans do not clash, and a draft keeps nobody busy. */
export const clashesFrom = (userId: IdOperand, target: SQLWrapper): SQL => sql`
  ${commitmentsOf(userId)} busy join events host on host.id = busy.event_id and host.status not in ('draft', 'cancelled')
  where busy.starts_at < ${target}.ends_at and busy.ends_at > ${target}.starts_at and busy.shift_id is distinct from ${target}.id`

export interface Clash {
  /** The shift that was asked about. */
  targetId: string
  userId: string
  /** Null for a race. */
  shiftId: string | null
  eventId: string
  description: string
}

type ClashRow = Omit<Clash, "description"> & Record<"name" | "title" | "timezone" | "startsAt" | "endsAt", string> & { sameEvent: boolean }

const describe = (row: ClashRow): string => row.shiftId
  ? `${describeShift({ ...row, role: row.name }, row.timezone)}${row.sameEvent ? "" : ` at ${row.title}`}`
  : `${row.name} at ${row.title}, starting ${formatDayAndTime(row.startsAt, row.timezone)}`

export const findClashes = async (db: Db, userIds: string[], shiftIds: string[]): Promise<Clash[]> => {
  const rows = await selectRows<ClashRow>(db, sql`
    select target.id as "targetId", asked.id as "userId", clash.* from shifts target, unnest(${sql.param(userIds)}::uuid[]) asked(id), lateral (
      select busy.shift_id as "shiftId", busy.event_id as "eventId", busy.event_id = target.event_id as "sameEvent", busy.name, host.title, host.timezone,
        to_json(busy.starts_at) as "startsAt", to_json(busy.ends_at) as "endsAt"
      from ${clashesFrom(sql`asked.id`, sql`target`)} order by busy.starts_at) clash
    where ${isAnyOf(sql`target.id`, shiftIds)}`)
  return rows.map((row) => ({ ...row, description: describe(row) }))
}

export const nameClashes = (clashes: Clash[]): string => `This clashes with ${clashes.map((clash) => clash.description).join(" and with ")}.`

export const refuseClashes = (clashes: Clash[]): void => {
  if (clashes.length > 0) throw conflict("clash", nameClashes(clashes))
}
