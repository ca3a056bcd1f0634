import { listCandidates, listGuestEntries } from "../../core/audience"
import { inChunks } from "../../services/chunks"
import type { Deps } from "../../core/deps"
import type { Notice, NoticeRequest } from "../../core/notify"
import type { Db } from "../../db/database"
import { type Addressed, batchReady } from "./topics"
import { writeBatch } from "./write.controller"

const BATCH_SIZE = 2500

const intoBatches = (addressed: Addressed[]): Addressed[][] => {
  const batches: Addressed[][] = []
  let room = 0
  for (const { userIds, ...rest } of addressed) {
    for (const part of inChunks(userIds, BATCH_SIZE)) {
      if (part.length > room) {
        batches.push([])
        room = BATCH_SIZE
      }
      batches.at(-1)?.push({ ...rest, userIds: part })
      room -= part.length
    }
  }
  return batches
}

/** Gives each batch a job, all in one statement: after a crash either every batch is queued, or none is and the caller runs again. */
export const queueBatches = ({ queue }: Deps, tx: Db, addressed: Addressed[]): Promise<void> =>
  queue.enqueueMany(tx, batchReady, intoBatches(addressed), addressed.some(({ notice }) => notice.priority === "urgent") ? { lane: "urgent" } : {})

export const toGuests = ({ correction, group, ...notice }: Notice, entryIds: string[]): Addressed[] =>
  entryIds.map((guestEntryId) => ({ notice: { ...notice, key: `${notice.key}:${guestEntryId}`, email: true }, userIds: [null], guestEntryId }))

export const fanOut = async (deps: Deps, requests: NoticeRequest[]): Promise<void> => {
  const addressed: Addressed[] = []
  const taken = new Map<string, Set<string>>()
  for (const { audience, notice } of requests) {
    const userIds = await listCandidates(deps.db, audience)
    // The first request under a key wins, though batches are written side by side.
    const earlier = taken.get(notice.key) ?? new Set<string>()
    taken.set(notice.key, earlier)
    addressed.push({ notice, userIds: userIds.filter((userId) => !earlier.has(userId) && earlier.add(userId)) })
    if (notice.email) addressed.push(...toGuests(notice, await listGuestEntries(deps.db, audience)))
  }
  const size = addressed.reduce((sum, { userIds }) => sum + userIds.length, 0)
  await (size > BATCH_SIZE ? queueBatches(deps, deps.db, addressed) : writeBatch(deps, addressed))
}
