const { createHash } = require("node:crypto")
const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require("node:fs")
const path = require("node:path")
const { PGlite } = require("@electric-sql/pglite")
const { drizzle } = require("drizzle-orm/pglite")
const { migrate } = require("drizzle-orm/pglite/migrator")

const MIGRATIONS = path.join(__dirname, "../../migrations")

// Loading a migrated snapshot is several times quicker than creating a database.
module.exports = async () => {
  if (process.env.TEST_DATABASE_URL) return
  const hash = createHash("sha256")
  for (const file of readdirSync(MIGRATIONS).filter((name) => name.endsWith(".sql"))) hash.update(readFileSync(path.join(MIGRATIONS, file)))
  hash.update(readFileSync(path.join(MIGRATIONS, "meta/_journal.json")))
  const snapshot = path.join(__dirname, "../../../node_modules/.cache", `database-${hash.digest("hex").slice(0, 16)}.tar`)
  process.env.TEST_SNAPSHOT = snapshot
  if (existsSync(snapshot)) return

  const client = await PGlite.create()
  await migrate(drizzle(client), { migrationsFolder: MIGRATIONS })
  mkdirSync(path.dirname(snapshot), { recursive: true })
  writeFileSync(snapshot, Buffer.from(await (await client.dumpDataDir("none")).arrayBuffer()))
  await client.close()
}
