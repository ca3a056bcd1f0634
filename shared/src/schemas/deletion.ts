import * as z from "zod"

export const deletionOutlook = z.object({
  /** Published races that the user owns. Each must be handed over or cancelled first. */
  liveEvents: z.array(z.object({ id: z.string(), title: z.string(), startDate: z.string() })),
  /** Paid entries in races that have not started. Deletion refunds none of them. */
  upcomingEntries: z.array(z.object({ id: z.string(), title: z.string(), startDate: z.string() })),
})
export type DeletionOutlook = z.output<typeof deletionOutlook>
