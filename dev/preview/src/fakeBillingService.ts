import type { BillingOffer, BillingPurchase, BillingService, Clock } from '@wayfinch/common';

const OFFERS: BillingOffer[] = [{ id: 'sample-offer', title: 'Sample offer', priceText: '€1.99' }];

/** Completes every purchase at once, and keeps it until the app restarts. */
export function createFakeBillingService(clock: Clock): BillingService {
  const purchasesByOfferId = new Map<string, BillingPurchase>();

  return {
    getOffers: () => Promise.resolve(OFFERS),
    purchase: (offerId) => {
      if (!OFFERS.some((offer) => offer.id === offerId)) {
        return Promise.reject(new RangeError(`offerId must name an offer, received ${offerId}`));
      }
      const purchase = { offerId, purchasedAt: clock.now().toISOString() };
      purchasesByOfferId.set(offerId, purchase);
      return Promise.resolve(purchase);
    },
    restore: () => Promise.resolve([...purchasesByOfferId.values()]),
  };
}
