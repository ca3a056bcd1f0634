import type { PriceStep } from "@racefinder/shared/schemas/event"
import { invalid } from "../../core/errors"

const CURRENCIES = new Set(Intl.supportedValuesOf("currency"))

export const requireKnownCurrency = (currency: string): void => {
  if (!CURRENCIES.has(currency)) throw invalid({ currency: "This currency is unknown. Use a code such as EUR" })
}

export interface PriceList {
  distances: { id?: string, feeCents: number, priceSteps?: PriceStep[] }[]
  merchItems?: { id?: string, priceCents: number }[]
}

const chargesIn = ({ distances, merchItems = [] }: PriceList): { id?: string, field: string, cents: number }[] => [
  ...distances.flatMap(({ id, feeCents, priceSteps = [] }, index) => [
    { id, field: `distances.${index}.feeCents`, cents: feeCents },
    ...priceSteps.map((step, stepIndex) => ({ id, field: `distances.${index}.priceSteps.${stepIndex}.feeCents`, cents: step.feeCents })),
  ]),
  ...merchItems.map(({ id, priceCents }, index) => ({ id, field: `merchItems.${index}.priceCents`, cents: priceCents })),
].filter((charge) => charge.cents > 0)

/** The fields that ask for money. Prices that stood `before` are left out, so that they never block an urgent edit. */
export const chargingFields = (prices: PriceList, before?: PriceList): string[] => {
  const standing = before ? chargesIn(before) : []
  return chargesIn(prices).filter(({ id, cents }) => !standing.some((old) => old.id === id && old.cents === cents)).map((charge) => charge.field)
}
