import type { Ad } from './sponsorship.schema.ts';

export const ROWS_PER_AD = 8;

export type RowOrAd<Row> = { type: 'row'; row: Row } | { type: 'ad'; ad: Ad };

/** Inserts one ad after every ROWS_PER_AD rows. No ad appears twice. */
export function insertAdSlots<Row>(rows: Row[], ads: Ad[]): RowOrAd<Row>[] {
  const items: RowOrAd<Row>[] = [];
  const remainingAds = [...ads];
  for (const [index, row] of rows.entries()) {
    items.push({ type: 'row', row });
    const ad = (index + 1) % ROWS_PER_AD === 0 ? remainingAds.shift() : undefined;
    if (ad) items.push({ type: 'ad', ad });
  }
  return items;
}
