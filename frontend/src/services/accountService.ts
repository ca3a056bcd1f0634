import { accountsApi } from "@racefinder/shared/api/accounts"
import type { BodyOf } from "@racefinder/shared/api/endpoint"
import { request } from "./api"

export const signIn = (body: BodyOf<typeof accountsApi.signIn>) => request(accountsApi.signIn, { body })
export const signOut = () => request(accountsApi.signOut)
export const fetchAccount = () => request(accountsApi.me)
export const updateAccount = (body: BodyOf<typeof accountsApi.updateMe>) => request(accountsApi.updateMe, { body })
