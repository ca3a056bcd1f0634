import type { CalendarItem, CalendarPeriod } from "@racefinder/shared/schemas/calendar"
import type { Page } from "@racefinder/shared/schemas/common"
import { fetchCalendar } from "@/services/calendarService"
import { KEPT_OFFLINE, queryClient } from "./queryClient"

export const calendarKey = (period: CalendarPeriod): string[] => ["calendar", period]

/** For work outside React. It renews the offline copy too. */
export const refetchUpcoming = async (): Promise<CalendarItem[]> => {
  const { pages } = await queryClient.fetchInfiniteQuery({
    queryKey: calendarKey("upcoming"),
    queryFn: ({ pageParam }) => fetchCalendar("upcoming", pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<CalendarItem>) => page.nextCursor ?? undefined,
    staleTime: 0,
    networkMode: "always",
    ...KEPT_OFFLINE,
  })
  return pages.flatMap((page) => page.items)
}
