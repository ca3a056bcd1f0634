import { describeDemo, seedDemo } from "./demo"
import { startServer } from "./server"
import { describeError } from "./services/log"
import { readSettings, StartupError } from "./settings"

const serve = async (demo: boolean): Promise<void> => {
  const settings = readSettings({ DATA_DIR: demo ? ".data/demo" : undefined, ...process.env })
  if (demo && settings.production) throw new StartupError("The demo does not run in production.")
  const server = await startServer(settings, { prepare: demo ? seedDemo : undefined })
  server.workers.start()
  console.log(`Running Race Finder is ready at ${server.deps.publicUrl}${settings.PUBLIC_URL ? ` (port ${server.port})` : ""}`)
  if (demo) console.log(describeDemo())

  const stop = (): void => void server.stop().then(() => process.exit(0))
  process.once("SIGINT", stop).once("SIGTERM", stop)
}

serve(process.argv[2] === "demo").catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : describeError(error).stack)
  process.exit(1)
})
