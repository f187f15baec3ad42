import { randomUUID } from 'node:crypto';
import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { NewPlan, NewStop, Place, Plan } from '@wayfinch/common';
import type { MapViewProps } from '@wayfinch/mobile/src/adapters/mapView';
import { RefreshControl } from 'react-native';
import {
  BELEM_TOWER,
  CARMO_MUSEUM,
  createPlace,
  JERONIMOS_MONASTERY,
  LISBON_CATHEDRAL,
  SANTA_LUZIA_VIEWPOINT,
  SAO_JORGE_CASTLE,
  TIME_OUT_MARKET,
} from '../inMemoryServer/placeFixtures.ts';
import { failRoute, SERVER_ERROR_TEXT } from './support/serverSetup';
import { pressLabel, pressText, typeText } from './support/userActions';
import { FakeMapView } from './support/FakeMapView';
import { createServerWithPlan, PLAN_ID, PLAN_ROUTE } from './support/planFixtures';
import { createTabRoute, renderApp } from './support/renderApp';

const THREE_PLACES = [SAO_JORGE_CASTLE, LISBON_CATHEDRAL, TIME_OUT_MARKET];
const ZIGZAG_PLACES = [SANTA_LUZIA_VIEWPOINT, CARMO_MUSEUM, LISBON_CATHEDRAL, TIME_OUT_MARKET];

function createStops(places: Place[], fields: Partial<NewStop> = {}): NewStop[] {
  return places.map((place) => ({ id: randomUUID(), placeId: place.id, ...fields }));
}

function getNames(places: Place[]): string[] {
  return places.map((place) => place.name);
}

async function pickValue(fieldName: string, value: string) {
  await pressLabel(new RegExp(`^${fieldName}: `));
  await typeText(`${fieldName} picker`, value);
}

function openPlanList(fields: Partial<NewPlan> = {}) {
  return renderApp({ server: createServerWithPlan(fields), routes: [createTabRoute('Plans')] });
}

async function openPlan(fields: Partial<NewPlan> = {}, privatePlaces: Place[] = []) {
  const server = createServerWithPlan(
    { stops: createStops(THREE_PLACES), ...fields },
    privatePlaces,
  );
  const MapView = jest.fn((props: MapViewProps) => <FakeMapView {...props} />);
  const app = await renderApp({ server, adapters: { MapView }, routes: [PLAN_ROUTE] });
  await screen.findByText('Optimize route');

  const getLocalPlan = (): Plan | null | undefined =>
    app.runtime.planStore.getState().plans[PLAN_ID];
  const getStopNames = () => getLocalPlan()?.stops.map((stop) => stop.place.name);
  return { ...app, MapView, getLocalPlan, getStopNames };
}

describe('the plan list', () => {
  it('counts down to the next trip', async () => {
    await openPlanList({ startDate: '2027-05-22' });

    expect(await screen.findByText('In 12 days')).toBeOnTheScreen();
  });

  it('reports a failed pull to refresh', async () => {
    const { server } = await openPlanList();
    await screen.findByText('City break');
    failRoute(server, 'GET /plans');

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText(SERVER_ERROR_TEXT)).toBeOnTheScreen();
  });

  it('creates a plan with dates', async () => {
    await openPlanList();
    await pressLabel('New plan');

    await typeText('Plan name', ' Porto ');
    await pickValue('Start date', '2027-12-03');
    await pickValue('End date', '2027-12-05');
    await pressLabel('Create plan');

    expect(await screen.findByLabelText(/^Porto, 3–5 Dec/)).toBeOnTheScreen();
  });

  it.each([
    ['an empty title', '  ', 'Give your plan a name.'],
    ['an 81-character title', 'x'.repeat(81), 'Keep the name to 80 characters or fewer.'],
  ])('refuses %s at the field', async (_description, title, expectedMessage) => {
    await openPlanList();
    await pressLabel('Options for City break');
    await pressText('Rename');

    await typeText('Plan name', title);
    await pressLabel('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan name')).toHaveProp('value', title);
  });

  it('duplicates a plan with its notes', async () => {
    const { server } = await openPlanList({ stops: createStops([BELEM_TOWER], { note: 'Book' }) });
    await pressLabel('Options for City break');

    await pressText('Duplicate');

    await waitFor(() =>
      expect([...server.plans.plansById.values()][1]).toMatchObject({
        title: 'City break (copy)',
        stops: [{ placeId: BELEM_TOWER.id, note: 'Book' }],
      }),
    );
  });

  it('deletes a plan after a confirmation', async () => {
    await openPlanList();
    await pressLabel('Options for City break');

    await pressText('Delete plan');
    await pressLabel('Delete plan');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  it('names the closing weekday while the plan has no dates', async () => {
    await openPlan({ stops: createStops([JERONIMOS_MONASTERY]) });

    expect(screen.getByText('Closed Mondays')).toBeOnTheScreen();
  });

  it('disables the closing swipe once a date is changed', async () => {
    await openPlan({ startDate: '2027-05-21' });
    await pressLabel(/Edit name and dates/);

    await pickValue('End date', '2027-05-23');

    expect(screen.UNSAFE_getByType(BottomSheet).props).toMatchObject({
      enablePanDownToClose: false,
    });
  });

  it('refuses an end before the start', async () => {
    const { getLocalPlan } = await openPlan({ startDate: '2027-05-21' });
    await pressLabel(/Edit name and dates/);

    await pickValue('End date', '2027-05-20');
    await pressLabel('Save');

    expect(screen.getByText("The end date can't be before the start date.")).toBeOnTheScreen();
    expect(getLocalPlan()?.endDate).toBe('2027-05-21');
  });

  it('moves the stops of days 4 and 5 to Ideas when the plan ends on day 3', async () => {
    const stops = createStops(THREE_PLACES).map((stop, index) => ({
      ...stop,
      dayNumber: index + 3,
    }));
    await openPlan({ startDate: '2027-05-21', stops });
    await pressLabel(/Edit name and dates/);

    await pickValue('End date', '2027-05-23');
    await pressLabel('Save');

    expect(screen.getByText('Ideas · 2')).toBeOnTheScreen();
  });

  it('marks a stop that is closed on the new date', async () => {
    await openPlan({ startDate: '2027-05-18', stops: createStops([JERONIMOS_MONASTERY]) });
    await pressLabel(/Edit name and dates/);

    await pickValue('Start date', '2027-05-17');
    await pressLabel('Save');

    expect(screen.getByText('Closed on this day')).toBeOnTheScreen();
  });
});

describe('times', () => {
  it('follow the start time of the day', async () => {
    await openPlan();

    await pressLabel('Start 09:30');
    await fireEventAsync.changeText(screen.getByLabelText('Start time picker'), '11:00');

    expect(screen.getByText('11:00 · 1 h 30')).toBeOnTheScreen();
  });

  it('follow the visit length of the previous stop', async () => {
    await openPlan();
    await pressText(SAO_JORGE_CASTLE.name);

    await pressLabel('Increase Visit length');
    await pressLabel('Close');

    expect(screen.getByText('11:25 · 45 min')).toBeOnTheScreen();
  });

  it('wait for a fixed time', async () => {
    await openPlan();
    await pressText(LISBON_CATHEDRAL.name);

    await pickValue('Fixed time', '14:00');
    await pressLabel('Close');

    expect(screen.getByText('14:00 · 45 min · Fixed time')).toBeOnTheScreen();
  });

  it('follow the travel mode', async () => {
    await openPlan();
    await pressLabel('Travel mode: Walk');

    await pressText('Drive');

    expect(screen.getByText('1.9 km · about 3 min')).toBeOnTheScreen();
  });

  it('start at the accommodation on every day', async () => {
    await openPlan({
      stops: [...createStops([BELEM_TOWER]), ...createStops(THREE_PLACES, { dayNumber: 2 })],
    });
    await pressLabel('Add stay');
    await pressText(JERONIMOS_MONASTERY.name);

    await pressText('Day 2');

    expect(screen.getByText(`Leave ${JERONIMOS_MONASTERY.name}`)).toBeOnTheScreen();
  });

  it('include the return of a round trip', async () => {
    await openPlan();

    await pressLabel('Round trip');

    expect(screen.getByText(`Back at ${SAO_JORGE_CASTLE.name}`)).toBeOnTheScreen();
  });
});

describe('a stop', () => {
  it('is appended to the day', async () => {
    const { getStopNames } = await openPlan();

    await pressLabel('Add a stop');
    await pressText(CARMO_MUSEUM.name);

    expect(getStopNames()).toEqual(getNames([...THREE_PLACES, CARMO_MUSEUM]));
  });

  it('is restored by Undo with its day, index and note', async () => {
    const stops = createStops(THREE_PLACES, { dayNumber: 2, note: 'Go early' });
    const { getLocalPlan } = await openPlan({ stops });
    await pressText(LISBON_CATHEDRAL.name);
    await pressLabel('Remove from plan');

    await pressText('Undo');

    expect(getLocalPlan()?.stops).toMatchObject(stops);
  });

  it('moves by an accessibility action', async () => {
    const { getStopNames } = await openPlan();

    await fireEventAsync(
      screen.getByLabelText(`Reorder ${LISBON_CATHEDRAL.name}`),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'moveUp' },
      },
    );

    expect(getStopNames()).toEqual(getNames([LISBON_CATHEDRAL, SAO_JORGE_CASTLE, TIME_OUT_MARKET]));
  });

  it('moves to another day', async () => {
    const { getLocalPlan } = await openPlan({ startDate: '2027-05-21', dayCount: 2 });
    await pressText(SAO_JORGE_CASTLE.name);

    await pressText('Move to another day');
    await pressText('Sat, 22 May · 0 stops');

    expect(getLocalPlan()?.stops.at(-1)).toMatchObject({
      placeId: SAO_JORGE_CASTLE.id,
      dayNumber: 2,
    });
  });

  it('refuses a 501-character note at the field', async () => {
    await openPlan({ stops: createStops([BELEM_TOWER], { note: 'Book' }) });
    await pressText(BELEM_TOWER.name);
    await pressText('Edit note');

    await typeText('Note', 'x'.repeat(501));
    await pressLabel('Save');

    expect(screen.getByText('Keep the note to 500 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(501));
  });

  it('keeps a typed note when it is removed meanwhile', async () => {
    const stops = createStops([BELEM_TOWER], { note: 'Book' });
    const { server, runtime } = await openPlan({ stops });
    await pressText(BELEM_TOWER.name);
    await pressText('Edit note');
    await typeText('Note', 'Gate B');

    const stopIds = stops.map((stop) => stop.id);
    server.plans.editPlan(PLAN_ID, {
      version: 1,
      customPlaces: [],
      edit: { type: 'removeStops', stopIds },
    });
    await act(() => runtime.queryClient.refetchQueries());
    await pressLabel('Save');

    expect(screen.getByText(/Someone just removed this stop/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate B');
  });

  it('opens its directions in the map app', async () => {
    const { adapters } = await openPlan({ travelMode: 'transit' });
    await pressText(LISBON_CATHEDRAL.name);

    await pressLabel('Directions');

    expect(adapters.externalApps.openDirections).toHaveBeenCalledWith({
      destination: LISBON_CATHEDRAL,
      travelMode: 'transit',
    });
  });
});

describe('the map', () => {
  it('fits the stops of a plan in Seoul', async () => {
    const places = [
      createPlace({ lat: 37.58, lng: 126.98 }),
      createPlace({ lat: 37.55, lng: 126.99 }),
    ];

    const { MapView } = await openPlan({ stops: createStops(places) }, places);

    const planCall = MapView.mock.calls.find(([{ label }]) => label === 'Map of Day 1');
    expect(planCall?.[0].camera).toHaveProperty('points', expect.arrayContaining(places));
  });

  it('highlights the stop whose pin is pressed', async () => {
    await openPlan();

    await pressLabel(`Stop 3: ${TIME_OUT_MARKET.name}`);

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Time Out Market/);
  });
});

it('shares a plan as text without its notes', async () => {
  const stops = [
    ...createStops([SAO_JORGE_CASTLE], { note: 'Door code 1234' }),
    ...createStops([BELEM_TOWER], { dayNumber: null }),
  ];
  const { adapters } = await openPlan({ startDate: '2027-05-21', stops });
  await pressLabel('Options for City break');

  await pressText('Share as text');

  expect(adapters.externalApps.shareText).toHaveBeenCalledWith({
    title: 'City break',
    message: [
      'City break\n21 May · 2 stops',
      'Day 1 · Fri, 21 May\n09:30 São Jorge Castle',
      'Ideas\n• Belém Tower',
      'Planned with Wayfinch',
    ].join('\n\n'),
  });
});

describe('optimization', () => {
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

    expect(
      await screen.findByText(/Carmo Convent Museum: You'd be \d+ min late/),
    ).toBeOnTheScreen();
  });
});
