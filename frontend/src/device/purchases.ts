import { LOCAL_STORE, type ProductId, type Purchase } from "@racefinder/shared/schemas/purchase"

export interface Product {
  id: ProductId
  title: string
  description: string
  /** As the store writes it, in the buyer's currency. */
  price: string
}

export interface Purchases {
  /** Names the store to the server. */
  store: string
  list(): Promise<Product[]>
  /** Null when the buyer backs out. */
  buy(productId: ProductId): Promise<Purchase | null>
}

/** The local version, which charges nothing and always succeeds. A store's billing goes in purchases.ios.ts or purchases.android.ts. */
export const purchases: Purchases = {
  store: LOCAL_STORE,
  list: async () => [{ id: "supporter", title: "Supporter badge", description: "A star on your profile, for good, as thanks for keeping the app running.", price: "Free" }],
  buy: async (productId) => ({ productId, store: LOCAL_STORE, receipt: "" }),
}
