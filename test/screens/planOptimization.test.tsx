import { screen } from '@testing-library/react-native';
import {
  CARMO_MUSEUM,
  LISBON_CATHEDRAL,
  SANTA_LUZIA_VIEWPOINT,
  TIME_OUT_MARKET,
} from '../inMemoryServer/placeFixtures.ts';
import { createStops, getNames, openPlan } from './support/planSteps';
import { failRoute } from './support/serverSetup';
import { pressLabel, pressText } from './support/userActions';

const ZIGZAG_PLACES = [SANTA_LUZIA_VIEWPOINT, CARMO_MUSEUM, LISBON_CATHEDRAL, TIME_OUT_MARKET];

it('explains the limit of 25 stops', async () => {
  await openPlan({ stops: createStops(Array.from({ length: 26 }, () => LISBON_CATHEDRAL)) });

  expect(screen.getByText(/Optimize works with up to 25 stops/)).toBeOnTheScreen();
});

it('reports an order that is already optimal', async () => {
  await openPlan();

  await pressLabel('Optimize route');

  expect(await screen.findByText('Already optimal')).toBeOnTheScreen();
});

it('keeps the order after Revert', async () => {
  const { getStopNames } = await openPlan({ stops: createStops(ZIGZAG_PLACES) });

  await pressLabel('Optimize route');
  await pressLabel('Revert');

  expect(getStopNames()).toEqual(getNames(ZIGZAG_PLACES));
});

it('works offline', async () => {
  const { setIsOnline, getLocalPlan } = await openPlan({ stops: createStops(ZIGZAG_PLACES) });
  setIsOnline(false);

  await pressLabel('Optimize route');
  await pressLabel('Accept');

  expect(getLocalPlan()?.routeResults).toHaveLength(1);
});

it('works when the matrix request fails', async () => {
  const { server } = await openPlan({ stops: createStops(ZIGZAG_PLACES) });
  failRoute(server, 'POST /travel-matrix');

  await pressLabel('Optimize route');

  expect(await screen.findByText(/^Save \d+ min of walking$/)).toBeOnTheScreen();
});

it('warns when the new order misses a fixed time', async () => {
  const stops = createStops(ZIGZAG_PLACES).map((stop) =>
    stop.placeId === CARMO_MUSEUM.id ? { ...stop, fixedStartTime: '11:00' } : stop,
  );
  await openPlan({ stops, dayStartTimes: { 1: '10:15' } });

  await pressLabel('Optimize route');

  expect(await screen.findByText(/Carmo Convent Museum: You'd be \d+ min late/)).toBeOnTheScreen();
});

it('hides the legs when a pin is pressed', async () => {
  await openPlan({ stops: createStops(ZIGZAG_PLACES) });
  await pressLabel('Optimize route');
  await screen.findByLabelText('Accept');
  await pressText('See all 3 legs');

  await pressLabel(`Stop 1: ${SANTA_LUZIA_VIEWPOINT.name}`);

  expect(screen.getByText('See all 3 legs')).toBeOnTheScreen();
});
