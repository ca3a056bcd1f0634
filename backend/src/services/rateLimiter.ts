import { type RateLimiterAbstract, RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"
import type { Database } from "../db/database"

export interface RateLimit {
  name: string
  points: number
  seconds: number
  /** Counted by each instance in memory, for a limit that guards every request. */
  perInstance?: true
}

export interface RateLimiter {
  /** Gives the seconds to wait, or 0 when within the limit. */
  spend(limit: RateLimit, key: string, points: number): Promise<number>
  refund(limit: RateLimit, key: string): Promise<void>
}

export const noRateLimits: RateLimiter = { spend: async () => 0, refund: async () => undefined }

export const createRateLimiter = (database: Database): RateLimiter => {
  const counters = new Map<string, RateLimiterAbstract>()
  const counterFor = ({ name, points, seconds, perInstance }: RateLimit): RateLimiterAbstract => {
    const rule = { keyPrefix: name, points, duration: seconds }
    const counter = counters.get(name) ?? (perInstance
      ? new RateLimiterMemory(rule)
      : new RateLimiterPostgres({ ...rule, storeClient: database, storeType: "pool", tableName: "rate_limits", tableCreated: true, clearExpiredByTimeout: false }))
    counters.set(name, counter)
    return counter
  }
  return {
    spend: (limit, key, points) => counterFor(limit).consume(key, points).then(() => 0, (outcome: unknown) => {
      if (outcome instanceof RateLimiterRes) return Math.max(1, Math.ceil(outcome.msBeforeNext / 1000))
      throw outcome
    }),
    async refund(limit, key) {
      await counterFor(limit).reward(key)
    },
  }
}
