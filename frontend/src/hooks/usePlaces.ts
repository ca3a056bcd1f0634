import type { Page } from "@racefinder/shared/schemas/common"
import type { Place } from "@racefinder/shared/schemas/place"
import { keepPreviousData, useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query"
import { useDebounce } from "use-debounce"
import { devicePosition } from "@/device/position"
import { fetchPlaceAt, fetchPlaces } from "@/services/placeService"

export const TYPING_PAUSE_MS = 200

/** Places that match what is being typed. */
export const usePlaceMatches = (typed: string): UseQueryResult<Page<Place>> => {
  const [text] = useDebounce(typed.trim(), TYPING_PAUSE_MS)
  return useQuery({
    queryKey: ["places", text],
    queryFn: () => fetchPlaces(text),
    enabled: text !== "",
    staleTime: Infinity,
    placeholderData: text === "" ? undefined : keepPreviousData,
  })
}

/** Finds where the device is, and names it. */
export const useLocate = (onFound: (place: Place) => void): UseMutationResult<Place, Error, void> =>
  useMutation({ mutationFn: async () => fetchPlaceAt(await devicePosition()), onSuccess: (place) => onFound(place) })
