import { prepareApp } from "./lib/prepare.mjs"

await prepareApp()
console.log("\n▸ Starting the server")
await import("../dist/server/index.js")
