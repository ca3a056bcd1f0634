import { eq } from "drizzle-orm"
import type { Deps } from "../../core/deps"
import { conflict } from "../../core/errors"
import { requireConfirmedEmail } from "../../core/permissions/accounts"
import { requireDirector } from "../../core/permissions/events"
import { eventsPublished } from "../../core/topics"
import type { UserRow } from "../../db/schema/accounts"
import { events } from "../../db/schema/events"

export const publishEvent = (deps: Deps, user: UserRow, eventId: string): Promise<void> => deps.db.transaction(async (tx) => {
  const { event } = await requireDirector(tx, user, eventId, { lock: true })
  requireConfirmedEmail(deps, user)
  if (event.status === "published") return
  if (event.status !== "draft") throw conflict("not_a_draft", `This race is ${event.status}, so it cannot be published.`)
  const now = deps.clock.now()
  await tx.update(events).set({ status: "published", publishedAt: now, updatedAt: now, version: event.version + 1 }).where(eq(events.id, eventId))
  await deps.queue.enqueue(tx, eventsPublished, { eventIds: [eventId] })
  deps.live.touchEvent(tx, eventId, "event")
})
