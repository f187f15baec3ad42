import type { TravelerNeed } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import type { Reply } from '@wayfinch/common';
import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { listNames, setUpReplies } from '../../support/setUpReplies.ts';

const { planTrip, reviseTrip } = await setUpReplies();

function listSightDistricts({ suggestions }: Reply): (string | null)[] {
  return uniq(suggestions.filter(({ mealType }) => !mealType).map(({ place }) => place.district));
}

describe('a trip in a district', () => {
  it('has only the sights of the district while they fill it', async () => {
    const reply = await planTrip(['Paris'], { dayCount: 1, districtNames: ['Montmartre'] });

    expect(listSightDistricts(reply)).toEqual(['Montmartre']);
  });

  it('says which day leaves the district', async () => {
    const { notices } = await planTrip(['Rome'], { districtNames: ['Trastevere'] });

    expect(notices).toContain(
      'I know too few places in Trastevere to fill the trip, so day 2 goes further afield.',
    );
  });

  it('differs from a trip that only includes the district', async () => {
    const { notices } = await planTrip(['Rome'], { requiredPlaceNames: ['Trastevere'] });

    expect(notices.join()).not.toContain('Trastevere');
  });
});

describe('a trip in a borough', () => {
  it('has only the sights of the borough', async () => {
    const { suggestions } = await planTrip(['Brooklyn']);

    const sightLabels = suggestions
      .filter(({ mealType }) => !mealType)
      .map(({ name, place }) => `${name}, ${place.district}`);
    expect(uniq(sightLabels.map((label) => label.includes('Brooklyn')))).toEqual([true]);
  });

  it('says when an added day leaves the borough', async () => {
    await planTrip(['Brooklyn']);

    const { notices } = await reviseTrip({ type: 'addDay', destinationName: null });

    expect(notices.join()).toContain('day 3 goes further afield');
  });

  it('is not planned from the sights of the city around it', async () => {
    expect((await planTrip(['Queens, NY'])).text).toContain("I don't have places for Queens");
  });
});

describe('removing a district', () => {
  it('removes each of its stops', async () => {
    await planTrip(['Lisbon']);

    const { suggestions } = await reviseTrip({ type: 'removePlace', placeName: 'Alfama' });

    expect(suggestions.map(({ place }) => place.district)).not.toContain('Alfama');
  });

  it('refills its day', async () => {
    await planTrip(['Lisbon']);

    const revision = await reviseTrip({ type: 'removePlace', placeName: 'Belém' });

    expect(listNames(revision, 2).length).toBeGreaterThanOrEqual(6);
  });

  it('keeps it off a day that is added later', async () => {
    await planTrip(['Lisbon']);
    await reviseTrip({ type: 'removePlace', placeName: 'Belém' });

    const revision = await reviseTrip({ type: 'addDay', destinationName: null });

    expect(listSightDistricts(revision)).not.toContain('Belém');
  });
});

it('adds no restaurant as a sight of a district', async () => {
  await planTrip(['Paris'], { dayCount: 1, districtNames: ['Versailles'], dayEndTime: '14:00' });

  const reply = await reviseTrip({ type: 'addPlace', placeName: 'Versailles', dayNumber: null });

  expect(reply.kind).toBe('answer');
});

describe('a need', () => {
  it.each<[TravelerNeed, string, string]>([
    ['wheelchair', 'Rome', 'Spanish Steps'],
    ['vegetarian', 'Tokyo', 'Tonkatsu Maisen Aoyama'],
    ['vegetarian', 'Mexico City', 'El Tizoncito'],
    ['halal', 'Tokyo', 'Tonkatsu Maisen Aoyama'],
    ['glutenFree', 'Tokyo', 'Tokyo Ramen Street'],
  ])('for %s in %s leaves out %s', async (need, destinationName, placeName) => {
    const reply = await planTrip([destinationName], { dayCount: 5, needs: [need] });

    expect(listNames(reply)).not.toContain(placeName);
  });

  it.each<[TravelerNeed, string]>([
    ['wheelchair', "I haven't checked wheelchair access."],
    ['vegan', "I haven't checked menus for vegan food."],
    ['foodAllergy', "I haven't checked any menu for allergens."],
  ])('for %s is reported as unchecked', async (need, expectedText) => {
    expect((await planTrip(['Rome'], { needs: [need] })).notices.join()).toContain(expectedText);
  });

  it('does not rule out a place that the traveler names', async () => {
    const reply = await planTrip(['Rome'], {
      needs: ['wheelchair'],
      requiredPlaceNames: ['Spanish Steps'],
    });

    expect(listNames(reply)).toContain('Spanish Steps');
  });

  it('applies when it is stated later', async () => {
    await planTrip(['Rome'], { dayCount: 5 });

    const revision = await reviseTrip({ type: 'addNeeds', needs: ['wheelchair'] });

    expect(listNames(revision)).not.toContain('Spanish Steps');
  });

  it('applies to a destination that is added later', async () => {
    await planTrip(['Lisbon'], { needs: ['wheelchair'], interests: [] });

    const revision = await reviseTrip({ type: 'addDay', destinationName: 'Florence' });

    expect(listNames(revision)).not.toContain("Brunelleschi's Dome");
  });
});
