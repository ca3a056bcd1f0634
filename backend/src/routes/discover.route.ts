import { placesApi } from "@racefinder/shared/api/places"
import { placeAt, searchPlaces } from "../controllers/places/places.controller"
import { route } from "./route"

export const discoverRoutes = [
  route(placesApi.find, ({ query }) => searchPlaces(query)),
  route(placesApi.at, ({ query }) => placeAt(query)),
]
