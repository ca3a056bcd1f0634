import type { SQL } from "drizzle-orm"
import type { Statement } from "../../db/database"
import { compileStatement } from "../../db/statement"
import type { SearchValues } from "./searchValues"

/** Which values a search has. A statement's text depends on nothing else. */
export type Shape<Values> = Partial<Record<keyof Values, true>>

// Each named statement keeps a plan on every connection, so only the first shapes to be asked for get a name.
const MAX_NAMED = 100

/** Builds the text once for each combination of filters, and afterwards only fills in the values. */
export const statementByShape = <Values extends SearchValues>(name: string, build: (has: Shape<Values>) => SQL): ((values: Values) => Statement) => {
  const named = new Map<string, { name: string, fill: (values: Values) => Statement }>()
  return (values) => {
    const present = (Object.keys(values) as (keyof Values)[]).filter((field) => values[field] !== undefined && values[field] !== false)
    const key = present.join()
    const known = named.get(key)
    const fill = known?.fill ?? compileStatement<Values>(build(Object.fromEntries(present.map((field) => [field, true])) as Shape<Values>))
    // A search of the whole world is planned each time: a kept plan would look up every race's distances one by one.
    if (!known && values.starts && named.size < MAX_NAMED) named.set(key, { name: `${name} ${named.size}`, fill })
    return { name: named.get(key)?.name, ...fill(values) }
  }
}
