import { randomUUID } from 'node:crypto';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { PlaceDetail, User } from '@wayfinch/common';
import { createPlaceDetail } from '../inMemoryServer/place.routes.ts';
import { SAO_JORGE_CASTLE } from '../inMemoryServer/placeFixtures.ts';
import { createServerWithPlan, PLAN_ID, PLAN_ROUTE } from './support/planFixtures';
import { createServer } from './support/serverSetup';
import { getRowLabel, pressLabel, pressText } from './support/userActions';
import { createFakeLocationSource } from './support/fakeLocationSource';
import { createFakeSpeechSynthesizer } from './support/fakeSpeechSynthesizer';
import { renderApp } from './support/renderApp';

const NO_DESCRIPTION = { description: null, descriptionLang: null };

/** Creates a server whose only place is the castle. */
function createServerWithCastle(
  placeFields: Partial<PlaceDetail> = {},
  userFields: Partial<User> = {},
) {
  const server = createServer(userFields);
  server.places.splice(0, Infinity, createPlaceDetail(SAO_JORGE_CASTLE, placeFields));
  return server;
}

async function openCastle(server = createServerWithCastle()) {
  const speechSynthesizer = createFakeSpeechSynthesizer();
  const routes = server.places.map((place) => ({
    name: 'PlaceDetail',
    params: { placeId: place.id, place },
  }));
  const { adapters } = await renderApp({ server, adapters: { speechSynthesizer }, routes });
  return { adapters, speechSynthesizer };
}

describe('Place detail', () => {
  it('shows the hours in the time zone of the place', async () => {
    await openCastle(createServerWithCastle({ timeZone: 'Asia/Seoul' }));

    await pressText('Closed · opens tomorrow 09:00');

    expect(screen.getAllByText('09:00–18:00')).toHaveLength(7);
    expect(screen.getByText(/Local time, now 18:00/)).toBeOnTheScreen();
  });

  it('shows the progress of the audio guide', async () => {
    const { speechSynthesizer } = await openCastle();
    await pressLabel('Listen');

    await act(speechSynthesizer.finishUtterance);

    expect(screen.getByLabelText('Audio guide progress')).toHaveAccessibilityValue({ now: 61 });
  });

  it('pauses the audio guide when the user leaves', async () => {
    await openCastle();
    await pressLabel('Listen');

    await pressLabel('Open in map');
    await pressLabel('Back');

    expect(await screen.findByLabelText('Resume')).toBeOnTheScreen();
  });

  it('speaks an untranslated description in its own language', async () => {
    const { speechSynthesizer } = await openCastle(
      createServerWithCastle({ descriptionLang: 'pt' }, { hasAiConsent: false }),
    );

    await pressLabel('Listen');

    expect(speechSynthesizer.utterances).toMatchObject([{ language: 'pt' }]);
  });

  it('generates a missing description', async () => {
    await openCastle(createServerWithCastle(NO_DESCRIPTION));

    expect(await screen.findByText('A generated description.')).toBeOnTheScreen();
  });

  it('requests a description once, after consent', async () => {
    const server = createServerWithCastle(NO_DESCRIPTION, { hasAiConsent: false });
    const generateDescription = jest.spyOn(server.routes, 'POST /places/:id/descriptions');
    await openCastle(server);

    await pressLabel('Write guide');
    await pressLabel(/^Allow/);

    await screen.findByText('A generated description.');
    expect(generateDescription).toHaveBeenCalledTimes(1);
  });

  it('removes the credit of a photo that fails to load', async () => {
    const photo = { imageId: randomUUID(), url: '/images/1', width: 4, height: 3, credit: 'Rui' };
    await openCastle(createServerWithCastle({ photos: [photo] }));
    await screen.findByText('Photo: Rui');

    await fireEventAsync(screen.getByLabelText(/photo 1 of 1/), 'error', {
      nativeEvent: { error: '404' },
    });

    expect(screen.queryByText('Photo: Rui')).toBeNull();
  });

  it("reports the post of a traveler's photo", async () => {
    const post = { id: randomUUID(), authorId: randomUUID() };
    const photo = { imageId: randomUUID(), url: '/images/1', width: 4, height: 3, credit: 'Rui' };
    const server = createServerWithCastle({ photos: [{ ...photo, post }] });
    await openCastle(server);

    await pressLabel('Options for the post by Rui');
    await pressText('Report this post');
    await pressText('Spam or a scam');

    await waitFor(() =>
      expect(server.moderation.reports).toEqual([
        { targetType: 'post', targetId: post.id, reason: 'spam' },
      ]),
    );
  });

  it('adds the place to the selected day of a plan', async () => {
    const server = createServerWithCastle();
    const planId = randomUUID();
    server.plans.createPlan(planId, { title: 'Long weekend', dayCount: 2 });
    await openCastle(server);

    await pressLabel('Add to plan');
    await pressText('Long weekend');
    await pressText('Day 2');

    await waitFor(() =>
      expect(server.plans.getPlan(planId).stops).toMatchObject([
        { dayNumber: 2, place: { id: SAO_JORGE_CASTLE.id } },
      ]),
    );
  });

  it('shares the name, the address and a map link', async () => {
    const { adapters } = await openCastle();
    await screen.findByLabelText('Listen');

    await pressLabel('Share');

    expect(adapters.externalApps.shareText).toHaveBeenCalledWith({
      title: 'São Jorge Castle',
      message: [
        'São Jorge Castle',
        'Rua Augusta 1, Lisbon',
        'https://www.google.com/maps/search/?api=1&query=38.71290%2C-9.13310',
      ].join('\n'),
    });
  });

  it('shows a private place with no request', async () => {
    const server = createServerWithCastle({ origin: 'approximate' });
    const readDetail = jest.spyOn(server.routes, 'GET /places/:id');

    await openCastle(server);

    expect(await screen.findByText('Approximate location')).toBeOnTheScreen();
    expect(readDetail).not.toHaveBeenCalled();
  });

  it('shows what the opener knows while offline', async () => {
    const { setIsOnline } = await renderApp();
    await screen.findByText('Nearby in Lisbon');
    setIsOnline(false);

    await pressLabel(getRowLabel(SAO_JORGE_CASTLE));

    expect(await screen.findByText('1 h 30')).toBeOnTheScreen();
  });
});

describe('destination page', () => {
  async function openLisbon() {
    await renderApp({ adapters: { locationSource: createFakeLocationSource('blocked') } });
    await pressLabel(getRowLabel({ name: 'Lisbon' }));
  }

  it('drafts a request for the assistant', async () => {
    await openLisbon();

    await pressLabel('Plan a trip here');

    expect(await screen.findByDisplayValue('3 days in Lisbon')).toBeOnTheScreen();
  });

  it('moves the Explore map to the destination', async () => {
    await openLisbon();

    await pressLabel('See all');

    expect(await screen.findByText('Places in Lisbon')).toBeOnTheScreen();
  });
});

describe('drop a pin', () => {
  async function dropPin(name: string) {
    const server = createServerWithPlan();
    await renderApp({ server, routes: [PLAN_ROUTE] });
    await pressLabel('Add a stop');
    await pressText('Drop a pin');
    await fireEventAsync(await screen.findByLabelText('Map for the pin'), 'press', {
      lat: 38.72,
      lng: -9.15,
    });
    await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
    await pressLabel('Use this spot');
    return () => server.plans.getPlan(PLAN_ID).stops.at(-1)?.place;
  }

  it('creates a custom place at the pressed point', async () => {
    const getNewPlace = await dropPin(' Picnic ');

    await waitFor(() =>
      expect(getNewPlace()).toMatchObject({
        origin: 'custom',
        name: 'Picnic',
        lat: 38.72,
        lng: -9.15,
      }),
    );
  });

  it.each([
    ['blank', '  ', 'Give the pin a name.'],
    ['too long', 'a'.repeat(121), 'Use up to 120 characters.'],
  ])('refuses a name that is %s', async (_, name, expectedMessage) => {
    await dropPin(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
