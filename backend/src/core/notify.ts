import type { NotificationCategory } from "@racefinder/shared/schemas/notification"
import type { Db } from "../db/database"
import { topic } from "../services/queue"
import type { Deps } from "./deps"

/** Who is told. It is worked out when the job runs, and a person in several groups is told once. */
export type Audience =
  | { kind: "users", userIds: string[] }
  | { kind: "followers", userId: string }
  | {
    kind: "event"
    eventId: string
    /** Paid entrants; an empty object means all of them. */
    entrants?: { distanceIds?: string[], notCheckedIn?: boolean }
    savers?: boolean
    /** Directors, leads and volunteers. */
    crew?: boolean
  }

export interface Notice {
  category: NotificationCategory
  /** Names the occasion, such as `shiftInvite:<id>`. Nobody gets the same key twice. */
  key: string
  title: string
  body: string
  /** The page that a tap opens, from `links`. */
  link: string
  eventId?: string
  /** Who caused it. They are not told, and nor is anyone with a block between them, for the friend and chat categories. */
  actorId?: string
  /** The thread that the text comes from: whoever cannot read the thread does not get or keep the notice. */
  threadId?: string
  /** "timely" passes quiet hours. "urgent" also passes a muted event and overtakes the queue. */
  priority?: "timely" | "urgent"
  /** Also sent by email, as an operational message. */
  email?: boolean
}

export const noticeRequested = topic<{ audience: Audience, notice: Notice }>("noticeRequested")

/** The one way to notify people. Call it in the transaction that makes the change. */
export const notify = ({ queue }: Deps, tx: Db, audience: Audience, notice: Notice): Promise<void> =>
  queue.enqueue(tx, noticeRequested, { audience, notice }, notice.priority === "urgent" ? { lane: "urgent" } : {})
