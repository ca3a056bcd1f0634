import type { EventDetail } from "@racefinder/shared/schemas/event"
import type { SearchResults } from "@racefinder/shared/schemas/search"
import type { InfiniteData } from "@tanstack/react-query"
import { setEventSaved } from "@/services/eventService"
import { queryClient } from "@/store/queryClient"
import { type Action, useAction } from "./useAction"
import { useOfferPush } from "./usePush"

// Changed in place, because refetching a long list would move it under the thumb.
const showAsSaved = (eventId: string, saved: boolean): void => {
  queryClient.setQueryData<EventDetail>(["event", eventId], (event) => event && { ...event, viewer: { ...event.viewer, saved } })
  queryClient.setQueriesData<InfiniteData<SearchResults>>({ queryKey: ["search", "races"] }, (list) => list && {
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: page.items.map((race) => race.id === eventId ? { ...race, saved } : race) })),
  })
}

/** Run it with true to save, and false to stop saving. */
export const useSaveRace = (eventId: string): Action<boolean, unknown> => {
  const offerPush = useOfferPush()
  return useAction((saved: boolean) => setEventSaved(eventId, saved), {
    refreshes: [["calendar"]],
    success: (_, saved) => saved ? "Saved to your calendar" : "No longer saved",
    onSuccess(_, saved) {
      showAsSaved(eventId, saved)
      if (saved) offerPush()
    },
  })
}
