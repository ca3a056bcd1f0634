export interface Point {
  lat: number
  lon: number
}

export const EARTH_RADIUS_KM = 6371.0088

export const KM_PER_DEGREE = EARTH_RADIUS_KM * Math.PI / 180

export const radians = (degrees: number): number => degrees * Math.PI / 180

export const greatCircleKm = (from: Point, to: Point): number => {
  const haversine = Math.sin(radians(to.lat - from.lat) / 2) ** 2
    + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lon - from.lon) / 2) ** 2
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)))
}
