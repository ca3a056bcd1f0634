import * as z from "zod"

export const place = z.object({ label: z.string(), lat: z.number(), lon: z.number(), timezone: z.string() })
export type Place = z.output<typeof place>
