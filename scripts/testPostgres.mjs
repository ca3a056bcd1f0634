import { startPostgres } from "./lib/postgres.mjs"
import { prepareServer } from "./lib/prepare.mjs"
import { runNodeTests } from "./lib/run.mjs"

await prepareServer()
const url = process.env.TEST_DATABASE_URL ?? (await startPostgres({ fsync: "off" })).url
runNodeTests([...process.argv.slice(2), "--selectProjects", "backend"], { TEST_DATABASE_URL: url })
