import { createFakeBillingService } from '@wayfinch/dev-preview/src/fakeBillingService';
import { createFakeClock, TEST_START_TIME } from '../support/fakeClock.ts';

describe('the fake BillingService', () => {
  it('restores the purchase of an offer', async () => {
    const { getOffers, purchase, restore } = createFakeBillingService(createFakeClock());
    const offerId = (await getOffers())[0]?.id ?? '';

    await purchase(offerId);

    expect(await restore()).toEqual([{ offerId, purchasedAt: TEST_START_TIME }]);
  });

  it('rejects an unknown offer', async () => {
    const { purchase } = createFakeBillingService(createFakeClock());

    await expect(purchase('unknown')).rejects.toThrow(RangeError);
  });
});
