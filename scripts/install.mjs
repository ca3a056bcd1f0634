import { prepareSources } from "./lib/prepare.mjs"

await prepareSources()
