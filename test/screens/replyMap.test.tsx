import { screen } from '@testing-library/react-native';
import {
  BELEM_TOWER,
  CARMO_MUSEUM,
  JERONIMOS_MONASTERY,
  SAO_JORGE_CASTLE,
} from '../inMemoryServer/placeFixtures.ts';
import { createItineraryContent } from '../inMemoryServer/replyFixtures.ts';
import { openReply } from './support/assistantSteps';
import { pressLabel } from './support/userActions';

const DAY_1 = [SAO_JORGE_CASTLE];
const DAY_2 = [JERONIMOS_MONASTERY, BELEM_TOWER];

it('opens on day 1 of a new trip', async () => {
  await openReply(createItineraryContent([DAY_1, DAY_2]));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Day 1');
});

it.each([
  { change: 'removes a stop', days: [DAY_1, [BELEM_TOWER]], expectedTab: 'Day 2' },
  { change: 'adds a day', days: [DAY_1, DAY_2, [CARMO_MUSEUM]], expectedTab: 'Day 3' },
  { change: 'changes no stop', days: [DAY_1, DAY_2], expectedTab: 'Day 1' },
])('opens on $expectedTab when a revision $change', async ({ days, expectedTab }) => {
  const { server } = await openReply(createItineraryContent([DAY_1, DAY_2]));
  const previousMessageId = server.assistant.messages[1]?.id;
  server.assistant.generateContent = () => createItineraryContent(days, { previousMessageId });

  await pressLabel('More food');

  await screen.findByLabelText('Show 2 days in Lisbon');
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(expectedTab);
});

it('opens on the changed day of a revised plan', async () => {
  const previousStops = [{ placeId: SAO_JORGE_CASTLE.id, dayNumber: 1 }];

  await openReply(createItineraryContent([DAY_1, DAY_2], { previousStops }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Day 2');
});

it('opens a place from its pin in an answer', async () => {
  const mentionedPlaces = [{ place: BELEM_TOWER, reason: 'A fort in the river' }];
  await openReply({ kind: 'answer', text: 'See the tower.', mentionedPlaces });

  await pressLabel(BELEM_TOWER.name);

  expect(await screen.findByLabelText('Add to plan')).toBeOnTheScreen();
});
