import type { Person } from "@racefinder/shared/schemas/user"
import { users } from "../db/schema/accounts"
import type { Deps } from "./deps"

const HOUR_SECONDS = 60 * 60

/**
 * A link to a photo, relative to the origin, that works for one to two hours. Make one only for a viewer who may see the photo.
 * It stays the same within the hour, so that browsers can cache the picture.
 */
export const photoUrl = ({ signer, clock }: Deps, mediaId: string): string => {
  const secondsIntoHour = Math.floor(clock.now().getTime() / 1000) % HOUR_SECONDS
  return `/api/media/${mediaId}?token=${signer.sign("photo", { mediaId }, 2 * HOUR_SECONDS - secondsIntoHour)}`
}

export const DELETED_NAME = "Deleted user"

export const personColumns = { id: users.id, displayName: users.displayName, photoId: users.photoId }

export const toPerson = (deps: Deps, user: { id: string, displayName: string, photoId: string | null }): Person =>
  ({ id: user.id, displayName: user.displayName, photoUrl: user.photoId && photoUrl(deps, user.photoId) })
