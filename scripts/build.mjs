import { prepareApp } from "./lib/prepare.mjs"

await prepareApp()
