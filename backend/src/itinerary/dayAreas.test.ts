import { setUpItineraries } from '@wayfinch/test/support/setUpItineraries.ts';
import { sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { listPlaceIds } from './notices.ts';

const { buildTrip, listSteps } = await setUpItineraries([
  'bangkok',
  'kyoto',
  'prague',
  'rio-de-janeiro',
]);

it.each([
  ['kyoto', 3],
  ['bangkok', 4],
])('keeps each packed day in %s within 15 km', (destinationId, dayCount) => {
  const { days } = buildTrip(destinationId, dayCount, { pace: 'packed' });

  const distancesM = days.map((day) => sumBy(listSteps([day]), ({ leg }) => leg?.distanceM ?? 0));
  expect(Math.max(...distancesM)).toBeLessThanOrEqual(15_000);
});

it('leaves no sight of an earlier area to a day of leftovers', () => {
  const { days } = buildTrip('prague', 5);

  const castleDays = days.filter((day) => listPlaceIds([day]).includes('prague/prague-castle'));
  expect(listPlaceIds(castleDays)).toContain('prague/golden-lane');
});

it('keeps an outlying top sight in a trip with children', () => {
  const { days } = buildTrip('rio-de-janeiro', 3, { hasChildren: true });

  expect(listPlaceIds(days)).toContain('rio-de-janeiro/christ-the-redeemer');
});
