const DURATION = /^(?:(\d{1,4}):([0-5]?\d)|(\d{1,4})):([0-5]\d)$/

/** Reads "25:10" or "29:53:28" as seconds. Hours may pass 24, and minutes may pass 59 when no hours are given. */
export const parseDuration = (typed: string): number | null => {
  const [, hours = "0", minutesOfHour, minutesAlone, seconds] = DURATION.exec(typed.trim()) ?? []
  return seconds === undefined ? null : Number(hours) * 3600 + Number(minutesOfHour ?? minutesAlone) * 60 + Number(seconds)
}

const twoDigits = (value: number): string => String(value).padStart(2, "0")

/** "25:10", "1:45:00", "29:53:28". */
export const formatDuration = (totalSeconds: number): string => {
  const whole = Math.round(totalSeconds)
  const hours = Math.floor(whole / 3600)
  const minutes = Math.floor(whole / 60) % 60
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`
}
