import { fillPlaceholders, type SQL, sql } from "drizzle-orm"
import { PgDialect } from "drizzle-orm/pg-core"
import { type Db, DRIZZLE_OPTIONS } from "../../db/database"
import { runStatement } from "../../db/queries"

const dialect = new PgDialect(DRIZZLE_OPTIONS)

/** A value that is given when the statement runs. */
export const slot = (name: string): SQL => sql`${sql.placeholder(name)}`

/** SQL of the checkout's hot path: built once here, and planned once on each connection, inside transactions too. */
export const statement = <Values extends object, Row = unknown>(name: string, query: SQL): ((db: Db, values: Values) => Promise<Row[]>) => {
  const { sql: text, params } = dialect.sqlToQuery(query)
  return (db, values) => runStatement<Row>(db, { name, text, values: fillPlaceholders(params, values as Record<string, unknown>) })
}
