import zoneAt from "@photostructure/tz-lookup"
import type { EventInput } from "@racefinder/shared/schemas/eventInput"
import type { Deps } from "../../core/deps"
import { onlyRow } from "../../db/queries"
import type { UserRow } from "../../db/schema/accounts"
import { distances, events, merchItems } from "../../db/schema/events"
import { derivedColumns } from "./derivedColumns"

export const createEvent = ({ db, clock }: Deps, owner: UserRow, input: EventInput): Promise<string> => db.transaction(async (tx) => {
  const now = clock.now()
  const { id: eventId } = onlyRow(await tx.insert(events).values({
    ...input,
    ...derivedColumns(input, input.distances),
    timezone: input.timezone ?? zoneAt(input.lat, input.lon),
    ownerId: owner.id,
    createdAt: now,
    updatedAt: now,
  }).returning({ id: events.id }))
  await tx.insert(distances).values(input.distances.map((distance, position) => ({ ...distance, eventId, position })))
  if (input.merchItems.length > 0) await tx.insert(merchItems).values(input.merchItems.map((item, position) => ({ ...item, eventId, position })))
  return eventId
})
