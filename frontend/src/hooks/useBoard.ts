import type { Page } from "@racefinder/shared/schemas/common"
import type { BoardView, SearchHit, ThreadSummary } from "@racefinder/shared/schemas/thread"
import { useEffect } from "react"
import { useDebounce } from "use-debounce"
import { fetchBoardThreads, searchBoard } from "@/services/boardService"
import { logKey } from "@/store/messageLogs"
import { queryClient } from "@/store/queryClient"
import { type PagedQuery, usePagedQuery } from "./usePagedQuery"

const THREADS_STORED_AHEAD = 10
const TYPING_PAUSE_MS = 250

/** The top threads are stored unopened, so that they can be read where there is no signal. */
export const useBoardThreads = (eventId: string, view: BoardView): PagedQuery<Page<ThreadSummary>> => {
  const query = usePagedQuery(["board", eventId, "list", view], (cursor) => fetchBoardThreads(eventId, { view, cursor, brief: true }), { keptOffline: true })
  const threads = query.data?.items
  useEffect(() => {
    for (const { id } of threads?.slice(0, THREADS_STORED_AHEAD) ?? []) void queryClient.prefetchQuery({ queryKey: logKey(id), staleTime: Infinity })
  }, [threads])
  return query
}

export const useBoardSearch = (eventId: string, typed: string): PagedQuery<Page<SearchHit>> => {
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS)
  return usePagedQuery(["board", eventId, "search", q], (cursor) => searchBoard(eventId, { q, cursor }), { enabled: q !== "", keepsPrevious: true })
}
