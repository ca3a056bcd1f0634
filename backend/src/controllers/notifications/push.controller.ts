import { quietUntil } from "@racefinder/shared/rules/quietHours"
import { DAY, SECOND } from "@racefinder/shared/rules/time"
import type { PushMessage } from "@racefinder/shared/schemas/notification"
import type { QuietHours } from "@racefinder/shared/schemas/push"
import { sql } from "drizzle-orm"
import type { Deps } from "../../core/deps"
import { isShown } from "../../core/permissions/notifications"
import { isAnyOf, selectRows } from "../../db/queries"
import { pushDevices } from "../../db/schema/notifications"
import type { Push, PushOutcome, PushTarget } from "../../services/push/types"
import { notificationsWithIds } from "./byId"
import { unreadCountOf } from "./inbox.controller"
import { type Claim, takeTurn, type Verdict } from "./outbox"
import { isAudible, isStillTrue } from "./wanted"

// Web Push carries 4 KB, and a character can take six bytes in JSON.
const PUSHED_TITLE_LENGTH = 120
const PUSHED_BODY_LENGTH = 300
const KEPT_BY_PUSH_SERVICE_SECONDS = 3 * DAY / SECOND

interface Pending extends PushMessage {
  id: number
  pressing: boolean
  secondsLeft: number | null
  quiet: (QuietHours & { zone: string }) | null
  devices: (PushTarget & { id: string })[] | null
}

const loadPending = ({ db, clock, pushRelay }: Deps, ids: number[]): Promise<Pending[]> => selectRows<Pending>(db, sql`
  select notifications.id, key, coalesce(series, key) as tag, category, link, priority is not null as pressing,
    left(title, ${PUSHED_TITLE_LENGTH}) as title,
    case when length(body) > ${PUSHED_BODY_LENGTH} then left(body, ${PUSHED_BODY_LENGTH}) || '…' else body end as body,
    extract(epoch from expires_at - ${clock.now().toISOString()}::timestamptz)::int as "secondsLeft",
    case when quiet_from is not null and priority is null then json_build_object('from', quiet_from, 'until', quiet_until, 'zone', timezone) end as quiet,
    reach.devices, case when reach.has_badge then ${unreadCountOf(sql`users.id`)} else 0 end as unread
  from ${notificationsWithIds(ids)}, lateral (select * from users where users.id = notifications.user_id offset 0) users, lateral (
    select json_agg(json_build_object('id', device.id, 'platform', platform, 'token', token, 'keys', keys)) as devices, bool_or(platform <> 'android') as has_badge
    from push_devices device
    where device.user_id = users.id and notifications.key <> all(device.local_keys) and (platform = 'web' or ${pushRelay !== null})
  ) reach
  where read_at is null and users.deletion_requested_at is null
    and ${isShown} and ${isAudible} and ${isStillTrue(clock.now())}`)

// Reading a zone's clock is slow, and most people share their hours with many others.
const quietEnds = (now: Date): ((quiet: NonNullable<Pending["quiet"]>) => Date | null) => {
  const known = new Map<string, Date | null>()
  return (quiet) => {
    const name = quiet.from + quiet.until + quiet.zone
    if (!known.has(name)) known.set(name, quietUntil(now, quiet, quiet.zone))
    return known.get(name) ?? null
  }
}

type DevicePush = Push & { deviceId: string }

const judge = (claim: Claim, pushes: DevicePush[], outcomes: Map<Push, PushOutcome>): Verdict => {
  const reached = claim.reached || pushes.some((push) => outcomes.get(push) === "accepted")
  const deviceIds = pushes.filter((push) => outcomes.get(push) === "retry").map(({ deviceId }) => deviceId)
  if (deviceIds.length > 0) return { retry: { deviceIds, reached } }
  return reached ? "handedOver" : "failed"
}

const sendClaimed = async (deps: Deps, claims: Claim[]): Promise<Map<number, Verdict>> => {
  const claimsById = new Map(claims.map((claim) => [claim.id, claim]))
  const endOfQuiet = quietEnds(deps.clock.now())
  const verdicts = new Map<number, Verdict>()
  const sending = new Map<Claim, DevicePush[]>()

  for (const { id, devices, quiet, pressing, secondsLeft, ...message } of await loadPending(deps, [...claimsById.keys()])) {
    const claim = claimsById.get(id)
    const holdUntil = quiet && endOfQuiet(quiet)
    const ttlSeconds = Math.min(secondsLeft ?? Infinity, KEPT_BY_PUSH_SERVICE_SECONDS)
    const targets = devices?.filter((device) => claim?.deviceIds?.includes(device.id) ?? true) ?? []
    if (holdUntil) verdicts.set(id, { holdUntil })
    else if (claim && targets.length > 0) sending.set(claim, targets.map((target) => ({ deviceId: target.id, target, message, pressing, ttlSeconds })))
  }

  const pushes = [...sending.values()].flat()
  const [toBrowsers, toPhones] = await Promise.all([
    deps.webPush.send(pushes.filter(({ target }) => target.platform === "web")),
    deps.pushRelay?.send(pushes.filter(({ target }) => target.platform !== "web")),
  ])
  const outcomes = new Map([...toBrowsers, ...toPhones ?? []])
  for (const [claim, sent] of sending) verdicts.set(claim.id, judge(claim, sent, outcomes))

  const gone = pushes.filter((push) => outcomes.get(push) === "gone").map(({ deviceId }) => deviceId)
  if (gone.length > 0) await deps.db.delete(pushDevices).where(isAnyOf(pushDevices.id, gone))
  return verdicts
}

export const sendDuePushes = (deps: Deps): Promise<void> => takeTurn(deps, "push", (claims) => sendClaimed(deps, claims))
