import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { NewPlan } from '@wayfinch/common';
import { RefreshControl } from 'react-native';
import { BELEM_TOWER } from '../inMemoryServer/placeFixtures.ts';
import { createServerWithPlan } from './support/planFixtures';
import { createStops, pickValue } from './support/planSteps';
import { createTabRoute, renderApp } from './support/renderApp';
import { failRoute, SERVER_ERROR_TEXT } from './support/serverSetup';
import { pressLabel, pressText, typeText } from './support/userActions';

function openPlanList(fields: Partial<NewPlan> = {}) {
  return renderApp({ server: createServerWithPlan(fields), routes: [createTabRoute('Plans')] });
}

it('counts down to the next trip', async () => {
  await openPlanList({ startDate: '2027-05-22' });

  expect(await screen.findByText('In 12 days')).toBeOnTheScreen();
});

it.each([
  { label: 'Describe a trip', expectedText: 'Where to next?' },
  { label: 'Start from a video', expectedText: 'Find places' },
])('offers "$label" below the plans', async ({ label, expectedText }) => {
  await openPlanList();

  await pressText(label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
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
