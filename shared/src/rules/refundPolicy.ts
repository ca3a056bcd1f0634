import type { EventDetail } from "../schemas/event"
import { formatDayAndTime } from "./time"

export const refundPolicy = ({ refundPercent, refundUntil, timezone }: EventDetail): string => {
  if (refundPercent === null) return "No refunds, unless the race is cancelled."
  const refund = refundPercent === 100 ? "a full refund" : refundPercent === 0 ? "no refund" : `${refundPercent}% back`
  return `Cancel for ${refund} until ${refundUntil ? formatDayAndTime(refundUntil, timezone) : "the start"}.`
}
