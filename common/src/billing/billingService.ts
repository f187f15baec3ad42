export interface BillingOffer {
  id: string;
  title: string;
  /** Formatted by the store, in the currency of the user's store account. */
  priceText: string;
}

export interface BillingPurchase {
  offerId: string;
  /** An ISO 8601 timestamp. */
  purchasedAt: string;
}

/** An in-app purchase provider. Wayfinch has no paid tier, so no screen calls it. */
export interface BillingService {
  getOffers: () => Promise<BillingOffer[]>;
  /** Resolves to null when the user cancels. Rejects for an `offerId` that is not on offer. */
  purchase: (offerId: string) => Promise<BillingPurchase | null>;
  /** Resolves to the earlier purchases of the store account. */
  restore: () => Promise<BillingPurchase[]>;
}
