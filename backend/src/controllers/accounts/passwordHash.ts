import { fitsPasswordHash } from "@racefinder/shared/schemas/user"
import bcrypt from "bcrypt"

const BCRYPT_COST = 10

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(password, BCRYPT_COST)

export const passwordMatches = async (password: string, hash: string | null | undefined): Promise<boolean> =>
  !!hash && fitsPasswordHash(password) && bcrypt.compare(password, hash)
