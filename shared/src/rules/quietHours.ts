import type { QuietHours } from "../schemas/push"
import { addDaysToDate, dateIn, HOUR, instantAt, type Moment, shifted, timeIn } from "./time"

/** When the quiet hours around this moment end, or null outside them. */
export const quietUntil = (moment: Moment, hours: QuietHours | null, zone: string): Date | null => {
  if (!hours) return null
  const { from, until } = hours
  const time = timeIn(moment, zone)
  if (!(from < until ? time >= from && time < until : time >= from || time < until)) return null
  const endDate = addDaysToDate(dateIn(moment, zone), time < until ? 0 : 1)
  // Where the clocks skip the end, it comes a day after the day before's.
  const end = instantAt(endDate, until, zone) ?? shifted(instantAt(addDaysToDate(endDate, -1), until, zone) ?? moment, 24 * HOUR)
  // Where they repeat it, the first has ended the quiet already.
  return end > new Date(moment) ? end : null
}
