import { existsSync, mkdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { extract } from "tar"

// The test scripts make it: see scripts/lib/buildEmptyDatabase.mjs.
const SNAPSHOT = path.join(__dirname, "../../../node_modules/.cache/empty-database.tar")

export const emptyDatabaseDump = () => new Blob([readFileSync(SNAPSHOT)])

/** Gives a data folder an embedded database, unless it has one. */
export const placeEmptyDatabase = (dataDir: string) => {
  const folder = path.join(dataDir, "database")
  if (existsSync(folder)) return
  mkdirSync(folder, { recursive: true })
  extract({ file: SNAPSHOT, cwd: folder, sync: true })
}
