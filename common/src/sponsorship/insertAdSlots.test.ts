import { expect, it } from 'vitest';
import { insertAdSlots } from './insertAdSlots.ts';
import type { Ad } from './sponsorship.schema.ts';

const ads = ['sail', 'tram'].map((id): Ad => ({
  id,
  advertiserName: 'Tagus Tours',
  title: id,
  url: 'https://tours.example',
  illustration: null,
  destinationName: null,
  category: null,
}));

it.each([
  [7, []],
  [8, [8]],
  [15, [8]],
  [40, [8, 17]],
])('puts the ads of a list of %i rows at the indexes %j', (rowCount, expectedIndexes) => {
  const items = insertAdSlots(Array.from({ length: rowCount }), ads);

  expect(items.flatMap((item, index) => (item.type === 'ad' ? [index] : []))).toEqual(
    expectedIndexes,
  );
});
