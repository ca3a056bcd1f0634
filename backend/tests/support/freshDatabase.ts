import { randomBytes } from "node:crypto"
import pg from "pg"

/** Creates an empty database on the server at TEST_DATABASE_URL and gives its address. */
export const freshDatabaseUrl = async () => {
  const url = new URL(process.env.TEST_DATABASE_URL!)
  const client = new pg.Client(url.href)
  const name = `racefinder_${randomBytes(6).toString("hex")}`
  await client.connect()
  await client.query(`create database ${name}`)
  await client.end()
  url.pathname = name
  return url.href
}
