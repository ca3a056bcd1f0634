import { HOUR, shifted } from "@racefinder/shared/rules/time"
import { sql } from "drizzle-orm"
import type { Notice } from "../../core/notify"
import { isShown } from "../../core/permissions/notifications"
import { isUnsent } from "../../core/sentNotices"
import type { Db } from "../../db/database"
import { idList, isOnChannel, notificationsWithIds } from "./byId"
import type { Addressed } from "./topics"

const GROUP_WINDOW = 6 * HOUR
const DEFAULT_PUSH_GAP_MINUTES = 60
// Groups share a few locks, because one batch can name a thousand of them.
const GROUP_LOCKS = { space: 21_097, count: 32 }

export const seriesOf = ({ correction, group }: Notice): string | undefined => correction ? `correction:${correction.series}` : group && `group:${group.key}`

/** Holds for a row of `notifications` whose user has a later version of it. */
export const isCorrected = sql<boolean>`(notifications.version is not null and notifications.version < (
  select max(later.version) from notifications later where later.series = notifications.series and later.user_id = notifications.user_id and not later.replaced))`

/** Either of the two may have been written first. A batch's people are neighbours in the index, so their range is read in one go. */
export const applyCorrections = async (tx: Db, batch: Addressed[]): Promise<void> => {
  const ranges = batch.flatMap(({ notice, userIds }) => notice.correction ? [{ series: seriesOf(notice), first: userIds[0], last: userIds.at(-1) }] : [])
  if (ranges.length === 0) return
  await tx.execute(sql`
    update notifications set replaced = true where id = any(array(
      select notifications.id from json_to_recordset(${JSON.stringify(ranges)}::text::json) as span(series text, first uuid, last uuid), lateral (
        select id, read_at, replaced, version, max(version) over (partition by user_id) as latest from notifications
        where series = span.series and user_id between span.first and span.last and not replaced
      ) notifications
      where notifications.version < latest and ${isUnsent} is true))`)
}

/** Without it, two notices written at once would each miss the other. */
export const lockGroups = async (tx: Db, notices: Notice[]): Promise<void> => {
  const keys = notices.flatMap(({ group }) => group ? [group.key] : [])
  if (keys.length === 0) return
  await tx.execute(sql`select pg_advisory_xact_lock(${GROUP_LOCKS.space}::int, slot) from (
    select distinct hashtext(key) & ${GROUP_LOCKS.count - 1}::int as slot from unnest(${sql.param(keys)}::text[]) key order by slot) slots`)
}

/** The latest row of each person's group comes to stand for the others, and its push takes the place of theirs. */
export const foldGroups = async (tx: Db, notices: Notice[], ids: number[], now: Date): Promise<void> => {
  const wordings = Object.fromEntries(notices.flatMap(({ key, group }) => group ? [[key, { pushGapMinutes: DEFAULT_PUSH_GAP_MINUTES, ...group }]] : []))
  if (Object.keys(wordings).length === 0) return
  await tx.execute(sql`
    with folded as materialized (
      select fresh.id, kin.ids, kin.total, kin.due_at, ${JSON.stringify(wordings)}::text::jsonb -> fresh.key as wording
      from ${notificationsWithIds(ids, "fresh")}, lateral (
        select array_agg(notifications.id) as ids, max(notifications.id) as latest, sum(notifications.count) as total,
          case when bool_and(notifications.id = any(${idList(ids)})) then ${now.toISOString()}::timestamptz
            else min((select due_at from deliveries where notification_id = notifications.id and ${isOnChannel("push")})) filter (where notifications.id <> fresh.id) end as due_at
        from notifications
        where notifications.series = fresh.series and notifications.user_id = fresh.user_id and ${isShown}
          and notifications.read_at is null and notifications.created_at > ${shifted(now, -GROUP_WINDOW).toISOString()}::timestamptz
      ) kin
      where fresh.series like 'group:%' and kin.latest = fresh.id and cardinality(kin.ids) > 1
    ), hidden as (
      update notifications set replaced = true where id = any(array(select unnest(array_remove(ids, id)) from folded))
    ), gathered as (
      update deliveries set due_at = least(folded.due_at, ${now.toISOString()}::timestamptz + (wording ->> 'pushGapMinutes')::float * interval '1 minute')
      from folded where notification_id = folded.id and ${isOnChannel("push")}
    )
    update notifications set
      count = total,
      title = replace(replace(wording ->> 'title', '{count}', to_char(total, 'FM999,999,999')), '{others}', to_char(total - 1, 'FM999,999,999')),
      body = coalesce(wording ->> 'body', body),
      link = coalesce(wording ->> 'link', link)
    from folded where notifications.id = folded.id`)
}
