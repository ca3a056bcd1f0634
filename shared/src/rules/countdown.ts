import { dateIn, DAY, daysBetween, HOUR, MINUTE, type Moment } from "./time"

export interface Countdown {
  value: number
  unit: "day" | "hour" | "minute"
}

/** Calendar days at the venue, hours under 24 h and minutes under one. Null once it has started. */
export const countdownTo = (start: Moment, now: Moment, zone: string): Countdown | null => {
  const left = new Date(start).getTime() - new Date(now).getTime()
  if (left <= 0) return null
  if (left < HOUR) return { value: Math.ceil(left / MINUTE), unit: "minute" }
  if (left < DAY) return { value: Math.floor(left / HOUR), unit: "hour" }
  return { value: Math.max(1, daysBetween(dateIn(now, zone), dateIn(start, zone))), unit: "day" }
}
