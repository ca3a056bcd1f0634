import { and, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { isAnyOf, onlyRow, selectRows } from "../db/queries"
import { registrations } from "../db/schema/registrations"
import { crewOf } from "./permissions/events"

export interface EntrantFilter {
  distanceIds?: string[]
  notCheckedIn?: boolean
}

/** Who is told. It is worked out when the job runs, and a person in several groups is told once. */
export type Audience =
  | { kind: "users", userIds: string[] }
  /** Entries without an account, which only email can reach. An event's entrants include them. */
  | { kind: "guests", entryIds: string[] }
  | { kind: "followers", userId: string }
  | {
    kind: "event"
    eventId: string
    /** Paid entrants; an empty object means all of them. */
    entrants?: EntrantFilter
    savers?: boolean
    /** Directors, leads and volunteers. */
    crew?: boolean
  }

export const isCurrentEntry = (eventId: string, { distanceIds, notCheckedIn }: EntrantFilter): SQL | undefined => and(
  eq(registrations.eventId, eventId),
  eq(registrations.status, "paid"),
  distanceIds && isAnyOf(registrations.distanceId, distanceIds),
  notCheckedIn ? isNull(registrations.checkedInAt) : undefined,
)

const NOBODY = sql`select null::uuid`

const candidatesOf = (audience: Audience): SQL => {
  if (audience.kind === "guests") return NOBODY
  if (audience.kind === "users") return sql`select unnest(${sql.param(audience.userIds)}::uuid[])`
  if (audience.kind === "followers") return sql`select follower_id from follows where followee_id = ${audience.userId} and approved`
  const { eventId, entrants, savers, crew } = audience
  const groups = [
    entrants && sql`select user_id from registrations where ${isCurrentEntry(eventId, entrants)}`,
    savers && sql`select user_id from saves where event_id = ${eventId}`,
    crew && crewOf(eventId),
  ].filter((group) => !!group)
  return groups.length > 0 ? sql.join(groups, sql` union all `) : NOBODY
}

/** Holds for the rows of `users` that are in the audience. */
export const isInAudience = (audience: Audience): SQL => sql`users.id in (${candidatesOf(audience)}) and users.deletion_requested_at is null`

/** How many would be told. Name the actor, who is not. */
export const countAudience = async (db: Db, audience: Audience, actorId?: string): Promise<number> => onlyRow(await selectRows<{ count: number }>(db, sql`
  select count(*)::int as count from users where ${isInAudience(audience)} and users.id is distinct from ${actorId ?? null}::uuid`)).count

// In order, so that a batch touches few pages of each index.
const listIds = async (db: Db, ids: SQL): Promise<string[]> =>
  onlyRow(await selectRows<{ ids: string[] | null }>(db, sql`select json_agg(id) as ids from (select id from (${ids}) listed(id) where id is not null order by id) sorted`)).ids ?? []

export const listAudience = (db: Db, audience: Audience): Promise<string[]> => listIds(db, sql`select users.id from users where ${isInAudience(audience)}`)

/** Quicker, for a caller that leaves out repeats and deleted accounts itself. */
export const listCandidates = async (db: Db, audience: Audience): Promise<string[]> => audience.kind === "users" ? audience.userIds : listIds(db, candidatesOf(audience))

/** The audience's entries that have an address and no account. */
export const listGuestEntries = async (db: Db, audience: Audience): Promise<string[]> => {
  const among = audience.kind === "guests"
    ? isAnyOf(registrations.id, audience.entryIds)
    : audience.kind === "event" && audience.entrants && isCurrentEntry(audience.eventId, audience.entrants)
  if (!among) return []
  const entries = await db.select({ id: registrations.id }).from(registrations).where(and(among, isNull(registrations.userId), isNotNull(registrations.email)))
  return entries.map(({ id }) => id)
}
