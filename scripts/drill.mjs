import { prepareServer } from "./lib/prepare.mjs"
import { run } from "./lib/run.mjs"

await prepareServer()
run(process.execPath, ["--import", "tsx", "drill/drill.ts", ...process.argv.slice(2)])
