import type { SiteInfo } from "@racefinder/shared/api/system"
import { sql } from "drizzle-orm"
import type { Deps } from "../core/deps"
import { Refusal } from "../core/errors"

export const checkHealth = async ({ db }: Deps): Promise<void> => {
  await db.execute(sql`select 1`).catch(() => {
    throw new Refusal(503, "unavailable", "The database cannot be reached.")
  })
}

export const describeSite = (deps: Deps): SiteInfo => ({
  production: deps.settings.production,
  publicUrl: deps.publicUrl,
  testPayments: !deps.settings.production && !deps.settings.PAYMENT_GATEWAY,
  googleMapsKey: deps.settings.GOOGLE_MAPS_WEB_KEY ?? null,
})
