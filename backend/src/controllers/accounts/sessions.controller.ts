import { DAY, shifted } from "@racefinder/shared/rules/time"
import { and, eq, gt, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps"
import type { Db } from "../../db/database"
import { preparedOnce } from "../../db/queries"
import { sessions, type UserRow, users } from "../../db/schema/accounts"
import { sessionsEnded } from "../../services/live"
import { randomToken, sha256 } from "../../services/secrets"

const SESSION_LIFETIME = 365 * DAY

export interface Session {
  id: string
  user: UserRow
}

export const startSession = async ({ clock }: Deps, tx: Db, userId: string): Promise<string> => {
  const token = randomToken()
  const now = clock.now()
  await tx.insert(sessions).values({ userId, tokenHash: sha256(token), createdAt: now, expiresAt: shifted(now, SESSION_LIFETIME) })
  return token
}

const sessionByToken = preparedOnce((db) => db
  .select({ id: sessions.id, user: users })
  .from(sessions)
  .innerJoin(users, eq(users.id, sessions.userId))
  .where(and(eq(sessions.tokenHash, sql.placeholder("tokenHash")), gt(sessions.expiresAt, sql`${sql.placeholder("now")}`)))
  .prepare("session_by_token"))

export const findSession = async ({ db, clock }: Deps, token: string): Promise<Session | null> => {
  const [session] = await sessionByToken(db).execute({ tokenHash: sha256(token), now: clock.now().toISOString() })
  return session ?? null
}

export const endSession = ({ db, live }: Deps, userId: string, sessionId: string): Promise<void> => db.transaction(async (tx) => {
  await tx.delete(sessions).where(eq(sessions.id, sessionId))
  await live.publish(tx, sessionsEnded, { userId })
})
