import { prepareServer } from "./lib/prepare.mjs"
import { runNodeTests, runTool } from "./lib/run.mjs"

await prepareServer()
// A filter may match tests in only one of the two runs.
const filter = process.argv.length > 2 ? [...process.argv.slice(2), "--passWithNoTests"] : []
runNodeTests([...filter, "--selectProjects", "shared", "backend"])
// The app keeps its cache timers and its socket for as long as it lives.
runTool("jest/bin/jest", [...filter, "--forceExit", "--selectProjects", "ios", "android"])
