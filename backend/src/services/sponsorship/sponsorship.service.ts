import {
  ApiError,
  getUtcDate,
  type Ad,
  type AdContext,
  type Page,
  type SponsorshipEvent,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { incrementQuotaCounter } from '../../models/quota.model.ts';
import {
  deactivateSponsoredItems,
  hasSponsoredItem,
  incrementEventCount,
  insertHiddenAd,
  listRunningAds,
  upsertAd,
  upsertPartner,
} from '../../models/sponsorship.model.ts';
import type { SponsorshipFile } from '../../sponsorship/sponsorshipFile.schema.ts';

const MAX_ADS_PER_LIST = 10;

async function assertSponsoredItemExists(
  database: Database,
  itemType: SponsorshipEvent['itemType'],
  itemId: string,
): Promise<void> {
  if (!(await hasSponsoredItem(database, itemType, itemId))) {
    throw new ApiError('NOT_FOUND', `No ${itemType} has the id ${itemId}`);
  }
}

export async function listAds(
  { database, clock }: Dependencies,
  userId: string,
  context: AdContext,
): Promise<Page<Ad>> {
  const date = getUtcDate(clock.now());
  const items = await listRunningAds(database, {
    ...context,
    date,
    userId,
    limit: MAX_ADS_PER_LIST,
  });
  return { items, nextCursor: null };
}

export async function hideAd(
  { database }: Dependencies,
  userId: string,
  adId: string,
): Promise<void> {
  await assertSponsoredItemExists(database, 'ad', adId);
  await insertHiddenAd(database, { userId, adId });
}

/** Counts an event at most once per user, item and UTC day. */
export async function recordSponsorshipEvent(
  { database, clock }: Dependencies,
  userId: string,
  event: SponsorshipEvent,
): Promise<void> {
  await assertSponsoredItemExists(database, event.itemType, event.itemId);
  const date = getUtcDate(clock.now());
  const counterKey = {
    subject: userId,
    name: `${event.eventType}:${event.itemType}:${event.itemId}`,
    windowStart: new Date(date),
  };
  const isFirstToday = await incrementQuotaCounter(database, counterKey, 1);
  if (isFirstToday) await incrementEventCount(database, event, date);
}

/** Makes the items of `file` the running set. Other items stop, and keep their counts. */
export async function replaceSponsoredItems(
  database: Database,
  file: SponsorshipFile,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await deactivateSponsoredItems(transaction);
    for (const [position, partner] of file.partners.entries()) {
      await upsertPartner(transaction, { ...partner, position, isActive: true });
    }
    for (const [position, ad] of file.ads.entries()) {
      await upsertAd(transaction, { ...ad, position, isActive: true });
    }
  });
}
