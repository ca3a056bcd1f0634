import { shifted } from "@racefinder/shared/rules/time"
import { lte, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps"
import { notifyMany } from "../../core/notify"
import { readersOf } from "../../core/permissions/threads"
import { isAnyOf, selectRows } from "../../db/queries"
import { users } from "../../db/schema/accounts"
import { messages, threadMarks, threads } from "../../db/schema/threads"
import { READING_TIME } from "./appendMessage"
import { excerptOf } from "./messageView"
import { noticeIn, noticeKeyOf, settingColumns } from "./notices"
import { markOf, unreadMessages } from "./threadFacts"

const THREADS_PER_TURN = 1000

interface FirstUnread {
  threadId: string
  messageId: string
  senderId: string
  senderName: string
  text: string
  userIds: string[]
}

/**
 * Tells a chat's members, and those who have written in a board thread, of their first unread message.
 * That stays the same message until they read, so any number of messages makes one notification.
 */
export const notifyOfUnread = (deps: Deps): Promise<void> => deps.db.transaction(async (tx) => {
  const now = deps.clock.now()
  const due = await tx.select(settingColumns(now)).from(threads).where(lte(threads.noticeDueAt, now))
    .orderBy(threads.noticeDueAt).limit(THREADS_PER_TURN).for("no key update", { skipLocked: true })
  if (due.length === 0) return
  const isDue = isAnyOf(threads.id, due.map(({ id }) => id))
  const unseenBy = sql`${shifted(now, -READING_TIME).toISOString()}::timestamptz`
  // A message that is too new to count keeps its thread due.
  await tx.update(threads).set({ noticeDueAt: sql`case when ${threads.lastMessageAt} > ${unseenBy} then ${now.toISOString()}::timestamptz end` }).where(isDue)

  const reader = sql`listener.user_id`
  const firstUnread = await selectRows<FirstUnread>(tx, sql`
    select ${threads.id} as "threadId", waiting."messageId", waiting."senderId", waiting."senderName", waiting.text, json_agg(distinct ${reader}) as "userIds"
    from ${threads} cross join lateral ${readersOf(threads.id)} listener left join ${threadMarks} on ${markOf(reader)}
    cross join lateral (
      select ${messages.id} as "messageId", ${users.id} as "senderId", ${users.displayName} as "senderName", ${messages.text}, ${messages.createdAt}
      ${unreadMessages(reader)} order by ${messages.seq} limit 1) waiting
    where ${isDue} and ${threadMarks.muted} is not true and (${threads.eventId} is null or ${threadMarks.hasWritten}) and waiting.created_at <= ${unseenBy}
    group by 1, 2, 3, 4, 5`)

  await notifyMany(deps, tx, due.flatMap((thread) => firstUnread.filter(({ threadId }) => threadId === thread.id).map(({ messageId, senderId, senderName, text, userIds }) => ({
    audience: { kind: "users" as const, userIds },
    notice: {
      ...noticeIn(thread),
      key: noticeKeyOf(messageId),
      actorId: senderId,
      ...thread.title ? { title: thread.title, body: `${senderName}: ${excerptOf(text)}` } : { title: senderName, body: excerptOf(text) },
    },
  }))))
})
