import * as z from "zod"
import { amount, instant, latitude, line, localDate, longitude, optionalText, timezone } from "./common"
import { eventType } from "./event"

export const distanceInput = z.object({
  name: line(60),
  meters: z.int().min(1).max(5_000_000),
  startTime: instant,
  feeCents: amount,
  cap: z.int().min(1).max(1_000_000).nullish(),
})

export const merchItemInput = z.object({
  name: line(80),
  priceCents: amount,
  sizes: z.array(line(20)).max(20).default([]),
  stock: z.int().min(0).max(1_000_000),
})

export const eventInput = z.object({
  title: line(120),
  type: eventType,
  startDate: localDate,
  timezone: timezone.optional(),
  lat: latitude,
  lon: longitude,
  placeLabel: line(200),
  description: optionalText(10_000).default(""),
  registrationClosesAt: instant,
  currency: z.string().toUpperCase().regex(/^[A-Z]{3}$/, "Use a three-letter code, such as EUR"),
  distances: z.array(distanceInput).min(1).max(20),
  merchItems: z.array(merchItemInput).max(20).default([]),
})
export type EventInput = z.output<typeof eventInput>
