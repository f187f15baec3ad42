import { act, fireEventAsync, screen } from '@testing-library/react-native';
import {
  BELEM_TOWER,
  CARMO_MUSEUM,
  createPlace,
  LISBON_CATHEDRAL,
  SAO_JORGE_CASTLE,
  TIME_OUT_MARKET,
} from '../inMemoryServer/placeFixtures.ts';
import { PLAN_ID } from './support/planFixtures';
import { createStops, getNames, openPlan, THREE_PLACES } from './support/planSteps';
import { pressLabel, pressText, typeText } from './support/userActions';

describe('a stop', () => {
  it('is appended to the day', async () => {
    const { getStopNames } = await openPlan();

    await pressLabel('Add a stop');
    await pressText(CARMO_MUSEUM.name);

    expect(getStopNames()).toEqual(getNames([...THREE_PLACES, CARMO_MUSEUM]));
  });

  it('is not suggested when the plan has it on another day', async () => {
    await openPlan({
      stops: [...createStops(THREE_PLACES), ...createStops([CARMO_MUSEUM], { dayNumber: 2 })],
    });

    await pressLabel('Add a stop');

    await screen.findByText('Nearby in Lisbon');
    expect(screen.queryByText(CARMO_MUSEUM.name)).not.toBeOnTheScreen();
  });

  it('is marked once it is visited', async () => {
    await openPlan({ stops: createStops([BELEM_TOWER], { visited: true }) });

    expect(screen.getByText('Visited')).toBeOnTheScreen();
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

  it('draws two stops at one place as separate pins', async () => {
    const stops = createStops([LISBON_CATHEDRAL, LISBON_CATHEDRAL, BELEM_TOWER]);

    const { MapView } = await openPlan({ stops });

    const [firstMarker, secondMarker] = MapView.mock.lastCall?.[0].markers ?? [];
    expect(firstMarker?.coordinates).not.toEqual(secondMarker?.coordinates);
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
