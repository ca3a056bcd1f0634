import { ensureEmptyDatabaseBuilt } from "./lib/buildEmptyDatabase.mjs"
import { prepareApp } from "./lib/prepare.mjs"
import { run } from "./lib/run.mjs"

await prepareApp()
await ensureEmptyDatabaseBuilt()
run(process.execPath, ["--import", "tsx", "e2e/support/takeScreenshots.ts"])
