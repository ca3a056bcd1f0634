import { createHash } from "node:crypto"
import type { SQL } from "drizzle-orm"
import { PgDialect } from "drizzle-orm/pg-core"
import { DRIZZLE_OPTIONS, type Statement } from "../../db/database"

const dialect = new PgDialect(DRIZZLE_OPTIONS)

/** Named after its text, so that each combination of filters is planned once on a connection. */
export const toStatement = (query: SQL): Required<Statement> => {
  const { sql: text, params: values } = dialect.sqlToQuery(query)
  return { text, values, name: createHash("sha1").update(text).digest("base64url") }
}
