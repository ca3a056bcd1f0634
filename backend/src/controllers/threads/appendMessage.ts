import { randomUUID } from "node:crypto"
import { foldForSearch } from "@racefinder/shared/rules/text"
import { SECOND, shifted } from "@racefinder/shared/rules/time"
import type { Message } from "@racefinder/shared/schemas/message"
import { sql } from "drizzle-orm"
import { PgDialect } from "drizzle-orm/pg-core"
import type { Deps } from "../../core/deps"
import { directsEvent } from "../../core/permissions/events"
import { readersOf } from "../../core/permissions/threads"
import { type Db, DRIZZLE_OPTIONS } from "../../db/database"
import { runStatement } from "../../db/queries"
import type { MessageRow } from "../../db/schema/threads"
import { LIVE_CHANNEL } from "../../services/live"
import { deliveryReady, messageStored, recipientList, splitRecipients, type StoredMessage } from "./delivery"
import { toMessage, type Writer } from "./messageView"

/** Someone who has the thread open reads a message within this time, and is not notified of it. */
export const READING_TIME = 3 * SECOND

const THREAD = sql.raw("$1::uuid")
const SENDER = sql.raw("$2::uuid")

// One round trip checks the sender, numbers and stores the message, signals the other instances and lists the recipients.
// The thread's row stays locked until the commit, so no later seq can become visible first.
const APPEND = new PgDialect(DRIZZLE_OPTIONS).sqlToQuery(sql`
  with readers as materialized (select user_id from ${readersOf(THREAD)} everyone),
  advanced as (
    update threads set last_seq = last_seq + 1, revision = revision + 1, last_message_at = $10::timestamptz, notice_due_at = coalesce(notice_due_at, $11::timestamptz)
    where id = ${THREAD} and exists (select 1 from readers where user_id = ${SENDER})
      and (not locked or $5::text <> 'text' or ${directsEvent(SENDER, sql`threads.event_id`)})
      and not exists (select 1 from messages where sender_id = ${SENDER} and thread_id = ${THREAD} and client_id = $4::text)
    returning kind, event_id, last_seq, revision),
  stored as (
    insert into messages (id, thread_id, seq, revision, sender_id, client_id, kind, text, search_text, photo_ids, mentions, created_at)
    select $3::uuid, ${THREAD}, last_seq, revision, ${SENDER}, $4, $5, $6::text, $7::text, $8::uuid[], $9::text::jsonb, $10 from advanced),
  marked as (
    insert into thread_marks (thread_id, user_id, read_seq, has_written) select ${THREAD}, ${SENDER}, last_seq, true from advanced
    on conflict (thread_id, user_id) do update set read_seq = excluded.read_seq, has_written = true)
  select advanced.last_seq as seq, advanced.revision, advanced.event_id as "eventId", sender.display_name as "displayName", sender.photo_id as "photoId",
    ${recipientList(sql`readers`, SENDER, sql`advanced.kind`)} as recipients, pg_notify($12::text, $13::text)::text as signalled
  from advanced, users sender where sender.id = ${SENDER}`).sql

type Appended = Pick<Message, "seq" | "revision" | "eventId"> & Pick<Writer, "displayName" | "photoId"> & { recipients: string | null }

export type NewMessage = Partial<Pick<MessageRow, "clientId" | "kind" | "text" | "photoIds" | "mentions">>

/** Stores a message and sends it to the open sockets. Null when the sender may not post, or has used this client id. */
export const appendMessage = async (deps: Deps, tx: Db, senderId: string, threadId: string, content: NewMessage): Promise<Message | null> => {
  const { clientId = null, kind = "text", text = "", photoIds = [], mentions = [] } = content
  const id = randomUUID()
  const createdAt = deps.clock.now()
  const stored: StoredMessage = { messageId: id, type: "message", deliveredBy: deps.live.instanceId }
  const [appended] = await runStatement<Appended>(tx, {
    name: "append_message",
    text: APPEND,
    values: [
      threadId, senderId, id, clientId, kind, text, foldForSearch(text), photoIds, JSON.stringify(mentions),
      createdAt, shifted(createdAt, READING_TIME), LIVE_CHANNEL, JSON.stringify([messageStored.name, stored]),
    ],
  })
  if (!appended) return null
  const { seq, revision, eventId, displayName, photoId, recipients } = appended
  const message = toMessage(deps, {
    message: { id, threadId, seq, revision, senderId, clientId, kind, text, photoIds, mentions, createdAt, hidden: false, editedAt: null, deletedAt: null },
    sender: { id: senderId, displayName, photoId, deletionRequestedAt: null },
    eventId,
  })
  deps.live.publishHere(tx, deliveryReady, { frame: { type: "message", ...message }, recipientIds: splitRecipients(recipients) })
  return message
}
