import { lazy } from "react"

// The three screens share most of their parts. Loading them as one keeps those parts out of the common bundle.
const load = () => import("./screens")

export const RosterScreen = lazy(async () => ({ default: (await load()).RosterScreen }))
export const ShiftScreen = lazy(async () => ({ default: (await load()).ShiftScreen }))
export const VolunteerScreen = lazy(async () => ({ default: (await load()).VolunteerScreen }))
