import zoneAt from "@photostructure/tz-lookup"
import type { Point } from "@racefinder/shared/rules/geo"
import type { Page } from "@racefinder/shared/schemas/common"
import type { Place } from "@racefinder/shared/schemas/place"
import { findPlaces } from "../../services/places/findPlaces"
import { describePlace } from "../../services/places/gazetteer"
import { townsAround } from "../../services/places/nearby"

const FARTHEST_NAMESAKE_KM = 100

export const searchPlaces = ({ q, limit }: { q: string, limit: number }): Page<Place> => ({ items: findPlaces(q, limit), nextCursor: null })

/** The point itself, with its own zone. Far from any town, its label is its coordinates. */
export const placeAt = ({ lat, lon }: Point): Place => {
  const [nearest] = townsAround({ lat, lon }, FARTHEST_NAMESAKE_KM).sort((one, other) => one.km - other.km)
  return { label: nearest ? describePlace(nearest.town).label : `${lat.toFixed(2)}° ${lon.toFixed(2)}°`, lat, lon, timezone: zoneAt(lat, lon) }
}
