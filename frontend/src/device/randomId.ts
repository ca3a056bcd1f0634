import { getRandomBytes } from "expo-crypto"

/** A version 4 UUID. A browser has randomUUID only on HTTPS and localhost, not on a home network's address. */
export const randomId = (): string => {
  const hex = Array.from(getRandomBytes(15), (byte) => byte.toString(16).padStart(2, "0")).join("")
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, "$1-$2-4$3-8$4-$5")
}
