import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import type { Place } from '@wayfinch/common';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import type { InMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import {
  BELEM_TOWER,
  CARMO_MUSEUM,
  createPlace,
  JERONIMOS_MONASTERY,
} from '../inMemoryServer/placeFixtures.ts';
import { createServer, failRouteOnce, SERVER_ERROR_TEXT } from './support/serverSetup';
import { pressLabel, pressText } from './support/userActions';
import { createFakeLocationSource } from './support/fakeLocationSource';
import {
  createTabRoute,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from './support/renderApp';

/** 9 May in Lisbon, 10 May in Tokyo. */
const VISIT_TIME = '2027-05-09T20:00:00.000Z';
const SENSO_JI = createPlace({
  name: 'Senso-ji',
  city: 'Tokyo',
  countryCode: 'JP',
  timeZone: 'Asia/Tokyo',
});

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));

function createServerWithVisits(visitedPlaces: Place[] = []): InMemoryServer {
  const server = createServer();
  for (const place of visitedPlaces) server.passport.addVisit(randomUUID(), place, VISIT_TIME);
  return server;
}

async function openPassport(options: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp({ ...options, routes: [createTabRoute('Passport')] });
  return app;
}

async function expectTexts(...texts: (string | RegExp)[]): Promise<void> {
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('the passport', () => {
  const VISITED_PLACES = [BELEM_TOWER, JERONIMOS_MONASTERY, SENSO_JI];

  it('invites a new traveler to earn a stamp', async () => {
    await openPassport({ server: createServerWithVisits() });

    await expectTexts('Your first stamp is waiting', 'Find places nearby', 'Level 1');
  });

  it('shows the level of a traveler with stamps', async () => {
    await openPassport({ server: createServerWithVisits(VISITED_PLACES) });

    await expectTexts('Level 3', '550 XP', '350 XP to level 4', '3 places · 2 countries');
  });

  it('shows the progress of the milestone badges', async () => {
    await openPassport({ server: createServerWithVisits(VISITED_PLACES) });

    await expectTexts('Earned', '3 of 10 places', '2 of 5 countries');
  });

  it('groups the stamps by country', async () => {
    await openPassport({ server: createServerWithVisits(VISITED_PLACES) });

    await expectTexts('Japan', '1 stamp', 'Portugal', '2 stamps');
  });

  it('dates a stamp in the time zone of its place', async () => {
    await openPassport({ server: createServerWithVisits([SENSO_JI]) });

    expect(await screen.findByLabelText('Senso-ji, visited 10 May')).toBeOnTheScreen();
  });

  it('opens the place of a stamp', async () => {
    await openPassport({ server: createServerWithVisits([BELEM_TOWER]) });

    await pressLabel(`${BELEM_TOWER.name}, visited 9 May`);

    await expectTexts('Open in map');
  });

  it('lists a badge for each visited city', async () => {
    await openPassport({ server: createServerWithVisits(VISITED_PLACES) });

    await pressText('See all');

    await expectTexts('Lisbon insider', '2 of 15 places', 'Tokyo insider');
  });

  it('loads on Retry after a failure', async () => {
    const server = createServerWithVisits([SENSO_JI]);
    failRouteOnce(server, 'GET /passport');
    await openPassport({ server });

    await pressText('Retry');

    await expectTexts('Senso-ji');
  });

  it('shows the stored stamps after an offline restart', async () => {
    const { server, adapters } = await openPassport({ server: createServerWithVisits([SENSO_JI]) });
    await screen.findByText('Senso-ji');
    await screen.unmountAsync();
    server.network.isReachable = false;

    await openPassport({ server, adapters });

    await expectTexts('Senso-ji', /^You're offline/);
  });

  it('leads to the system settings when location is blocked', async () => {
    const locationSource = createFakeLocationSource('blocked');
    const { adapters } = await openPassport({ adapters: { locationSource } });
    await screen.findByText('Visits earn no stamps or XP without it.');

    await pressText('Open settings');

    expect(adapters.openSystemSettings).toHaveBeenCalled();
  });
});

describe('an accepted visit', () => {
  async function acceptVisits(earlierPlaces: Place[], places: Place[]): Promise<void> {
    const { server, runtime } = await openPassport({
      server: createServerWithVisits(earlierPlaces),
    });
    await screen.findByText('Badges');
    for (const place of places) {
      const lastVisit = server.passport.addVisit(randomUUID(), place, VISIT_TIME);
      act(() => runtime.proximityStore.setState({ lastVisit }));
      await screen.findByText(place.name);
    }
  }

  it('announces a new level with a new badge', async () => {
    await acceptVisits([], [BELEM_TOWER]);

    await expectTexts('You reached level 2!', 'New badge: First stamp');
  });

  it('joins the announcement of the previous visit', async () => {
    await acceptVisits([], [BELEM_TOWER, SENSO_JI]);

    await expectTexts('You reached level 3!', 'New badge: First stamp');
  });

  it('announces nothing without a new level or badge', async () => {
    await acceptVisits([BELEM_TOWER], [CARMO_MUSEUM]);

    expect(screen.queryByText(/^You (reached|earned)/)).toBeNull();
  });

  it.each([
    { isMotionReduced: false, hasConfetti: true },
    { isMotionReduced: true, hasConfetti: false },
  ])('follows the motion setting: %j', async ({ isMotionReduced, hasConfetti }) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

    await acceptVisits([], [BELEM_TOWER]);

    expect(screen.UNSAFE_queryByType(ConfettiCannon) !== null).toBe(hasConfetti);
  });
});

describe('the leaderboard', () => {
  function createTraveler(displayName: string, weekXp: number, totalXp = weekXp) {
    return { id: randomUUID(), displayName, avatarUrl: null, weekXp, totalXp };
  }

  /** Ana has 250 XP. */
  function createRankedServer(): InMemoryServer {
    const server = createServerWithVisits([BELEM_TOWER]);
    server.leaderboard.travelers.push(
      createTraveler('Tomás', 1900),
      createTraveler('Mina', 1450),
      createTraveler('', 1250),
      createTraveler('Noor', 300, 5000),
    );
    return server;
  }

  async function openLeaderboard(server = createRankedServer()): Promise<void> {
    await openPassport({ server });
    await pressLabel('Leaderboard');
  }

  async function expectLabel(label: string): Promise<void> {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }

  it('pins the own rank with the way to the next', async () => {
    await openLeaderboard();

    await expectLabel('Rank 5, You, 250 XP. 2 new places to reach 4th');
  });

  it('switches to all time', async () => {
    await openLeaderboard();
    await screen.findByLabelText('Rank 3, Traveler, 1,250 XP');

    await pressLabel('All time');

    await expectLabel('Rank 1, Noor, 5,000 XP');
  });

  it('adds a traveler who is followed from a row to the friends', async () => {
    await openLeaderboard();
    await pressLabel('Follow Noor');
    await screen.findByLabelText('Following Noor');

    await pressLabel('Friends');

    await expectLabel('Rank 1, Noor, 300 XP');
  });

  it('reverts a follow that fails', async () => {
    const server = createRankedServer();
    failRouteOnce(server, 'PUT /follows/:id');
    await openLeaderboard(server);

    await pressLabel('Follow Noor');

    await expectTexts(SERVER_ERROR_TEXT);
    await expectLabel('Follow Noor');
  });

  it('says how to get friends', async () => {
    await openLeaderboard();

    await pressLabel('Friends');

    await expectTexts('Better with friends', 'Find travelers to follow');
  });

  it('tells a hidden traveler why there is no rank', async () => {
    const server = createRankedServer();
    server.account.user.isHiddenFromLeaderboard = true;

    await openLeaderboard(server);

    await expectTexts('Hidden from the global board');
  });

  it('invites a visit when nobody has XP', async () => {
    await openLeaderboard(createServerWithVisits());

    await expectTexts('First place is open', 'Visit a new place to get ranked');
  });

  it('loads on Retry after a failure', async () => {
    const server = createRankedServer();
    failRouteOnce(server, 'GET /leaderboard');
    await openLeaderboard(server);

    await pressText('Retry');

    await expectTexts('Tomás');
  });
});
