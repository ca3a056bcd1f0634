import { bigint, integer, pgTable, text } from "drizzle-orm/pg-core"
import { moment } from "../columns"

/** In the column order that rate-limiter-flexible writes. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
})

/** Lets one instance take each turn of a recurring job. */
export const sweepTurns = pgTable("sweep_turns", {
  name: text().primaryKey(),
  nextAt: moment().notNull(),
})
