import type { SavedSearch } from "../schemas/searchAlert"

const CRITERIA = ["lat", "lon", "radiusKm", "type", "minMeters", "maxMeters", "from", "to"] as const

export const isSameSearch = (one: SavedSearch, other: SavedSearch): boolean => CRITERIA.every((field) => (one[field] ?? null) === (other[field] ?? null))
