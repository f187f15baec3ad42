import BottomSheet from '@gorhom/bottom-sheet';
import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  BELEM_TOWER,
  JERONIMOS_MONASTERY,
  LISBON_CATHEDRAL,
  SAO_JORGE_CASTLE,
} from '../inMemoryServer/placeFixtures.ts';
import { createStops, openPlan, pickValue, THREE_PLACES } from './support/planSteps';
import { pressLabel, pressText } from './support/userActions';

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
