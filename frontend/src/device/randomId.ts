import { getRandomBytes } from "expo-crypto"
import { v4 } from "uuid"

/** A browser has randomUUID only on HTTPS and localhost, not on a home network's address. */
export const randomId = (): string => v4({ random: getRandomBytes(16) })
