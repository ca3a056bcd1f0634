import { fillPlaceholders, type Query, type SQL } from "drizzle-orm"
import { PgDialect } from "drizzle-orm/pg-core"
import { DRIZZLE_OPTIONS, type Statement } from "../../db/database"

/** Which values a search has. A statement's text depends on nothing else. */
export type Shape<Values> = Partial<Record<keyof Values, true>>

// Each named statement keeps a plan on every connection, so only the first shapes to be asked for get a name.
const MAX_NAMED = 100

const dialect = new PgDialect(DRIZZLE_OPTIONS)

/** Builds the text once for each combination of filters, and afterwards only fills in the values. */
export const statementByShape = <Values extends object>(name: string, build: (has: Shape<Values>) => SQL): ((values: Values) => Statement) => {
  const built = new Map<string, Query & { name: string }>()
  return (values) => {
    const present = Object.entries(values).filter(([, given]) => given !== undefined && given !== false).map(([field]) => field)
    const key = present.join()
    const query = built.get(key) ?? {
      ...dialect.sqlToQuery(build(Object.fromEntries(present.map((field) => [field, true])) as Shape<Values>)),
      name: `${name} ${built.size}`,
    }
    if (built.size < MAX_NAMED) built.set(key, query)
    return { name: built.has(key) ? query.name : undefined, text: query.sql, values: fillPlaceholders(query.params, values as Record<string, unknown>) }
  }
}
