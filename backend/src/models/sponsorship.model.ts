import type { Ad, AdContext, CalendarDate, SponsorshipEvent } from '@wayfinch/common';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

type PartnerRow = Tables['partners'];

const TABLE_BY_ITEM_TYPE = { ad: 'ads', partner: 'partners' } as const;

function isRunning(date: CalendarDate, destinationId: string | null): RawBuilder<boolean> {
  return sql`is_active
    AND daterange(start_date, end_date, '[]') @> ${date}::date
    AND (destination_id IS NULL OR destination_id = ${destinationId})`;
}

export function listRunningPartners(
  database: Database,
  {
    date,
    destinationId,
    limit,
  }: { date: CalendarDate; destinationId: string | null; limit: number },
): Promise<PartnerRow[]> {
  return database
    .selectFrom('partners')
    .selectAll()
    .where(isRunning(date, destinationId))
    .orderBy('position')
    .limit(limit)
    .execute();
}

/** Ads with narrower targeting come first. */
export function listRunningAds(
  database: Database,
  {
    date,
    destinationId,
    category,
    userId,
    limit,
  }: AdContext & { date: CalendarDate; userId: string; limit: number },
): Promise<Ad[]> {
  return database
    .selectFrom('ads')
    .leftJoin('destinations', 'destinations.id', 'ads.destinationId')
    .select(['ads.id', 'advertiserName', 'title', 'url', 'illustration', 'category'])
    .select('destinations.name as destinationName')
    .where(isRunning(date, destinationId ?? null))
    .where('isHidden', '=', false)
    .where(sql<boolean>`(category IS NULL OR category = ${category})`)
    .where(
      'ads.id',
      'not in',
      database.selectFrom('hiddenAds').select('adId').where('userId', '=', userId),
    )
    .orderBy(sql`num_nulls(destination_id, category)`)
    .orderBy('position')
    .limit(limit)
    .execute();
}

export async function hasSponsoredItem(
  database: Database,
  itemType: SponsorshipEvent['itemType'],
  itemId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom(TABLE_BY_ITEM_TYPE[itemType])
    .select('id')
    .where('id', '=', itemId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertHiddenAd(database: Database, row: Tables['hiddenAds']): Promise<void> {
  await database
    .insertInto('hiddenAds')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deactivateSponsoredItems(database: Database): Promise<void> {
  await database.updateTable('partners').set({ isActive: false }).execute();
  await database.updateTable('ads').set({ isActive: false }).execute();
}

export async function upsertPartner(
  database: Database,
  row: Insertable<PartnerRow>,
): Promise<void> {
  await database
    .insertInto('partners')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function upsertAd(database: Database, row: Insertable<Tables['ads']>): Promise<void> {
  await database
    .insertInto('ads')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function incrementEventCount(
  database: Database,
  event: SponsorshipEvent,
  date: CalendarDate,
): Promise<void> {
  await database
    .insertInto('sponsorshipEventCounts')
    .values({ ...event, date, eventCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['date', 'itemType', 'itemId', 'eventType'])
        .doUpdateSet({ eventCount: sql`sponsorship_event_counts.event_count + 1` }),
    )
    .execute();
}

interface EventTotals extends Pick<SponsorshipEvent, 'itemType' | 'itemId'> {
  impressionCount: number;
  clickCount: number;
}

/** Both dates are inclusive, and an omitted one is unbounded. */
export function sumEventCounts(
  database: Database,
  { from, to }: { from?: CalendarDate; to?: CalendarDate },
): Promise<EventTotals[]> {
  const sumEvents = (eventType: SponsorshipEvent['eventType']) =>
    sql<number>`coalesce(sum(event_count) FILTER (WHERE event_type = ${eventType}), 0)`;
  return database
    .selectFrom('sponsorshipEventCounts')
    .select([
      'itemType',
      'itemId',
      sumEvents('impression').as('impressionCount'),
      sumEvents('click').as('clickCount'),
    ])
    .where(sql<boolean>`date BETWEEN ${from ?? '-infinity'} AND ${to ?? 'infinity'}`)
    .groupBy(['itemType', 'itemId'])
    .orderBy('itemType')
    .orderBy('itemId')
    .execute();
}
