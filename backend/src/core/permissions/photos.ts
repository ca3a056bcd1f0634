import { and, eq } from "drizzle-orm"
import type { Db } from "../../db/database"
import { isAnyOf } from "../../db/queries"
import { media } from "../../db/schema/media"
import { invalid } from "../errors"

/** Asked before photos are attached to anything. In a transaction it also keeps the sweep off them until the commit. */
export const requireOwnPhotos = async (db: Db, user: { id: string }, ids: readonly string[], field = "photoIds"): Promise<void> => {
  if (ids.length === 0) return
  const owned = await db.select({ id: media.id }).from(media).where(and(eq(media.ownerId, user.id), isAnyOf(media.id, ids))).for("key share")
  if (owned.length < new Set(ids).size) throw invalid({ [field]: "Use photos that you uploaded in the last day" })
}
