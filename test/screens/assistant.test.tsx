import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError, type ErrorCode } from '@wayfinch/common';
import { AccessibilityInfo } from 'react-native';
import { BELEM_TOWER, TIME_OUT_MARKET } from '../inMemoryServer/placeFixtures.ts';
import { createItineraryContent } from '../inMemoryServer/replyFixtures.ts';
import {
  deferReply,
  getComposer,
  insertThread,
  openAssistant,
  openReply,
  REQUEST_TEXT,
  sendMessage,
} from './support/assistantSteps';
import { createServer } from './support/serverSetup';
import { pressLabel, pressText, typeText } from './support/userActions';

async function openPendingReply() {
  const server = createServer();
  const finishReply = deferReply(server);
  const app = await openAssistant(server);
  await sendMessage();
  await waitFor(() => expect(server.assistant.messages).toHaveLength(2));
  return { ...app, finishReply };
}

async function openFailedReply(code: ErrorCode) {
  const server = createServer();
  server.assistant.generateContent = () => Promise.reject(new ApiError(code, 'Model call failed'));
  await openAssistant(server);
  await sendMessage();
  await screen.findByLabelText('Retry');
  return server;
}

describe('sending', () => {
  it('sends nothing when AI consent is declined', async () => {
    const { server } = await openAssistant(createServer({ hasAiConsent: false }));
    await sendMessage();

    await pressLabel('Not now');

    expect(server.assistant.threads).toEqual([]);
    expect(getComposer()).toHaveDisplayValue(REQUEST_TEXT);
  });

  it('sends a starter prompt once AI consent is given', async () => {
    await openAssistant(createServer({ hasAiConsent: false }));
    await pressText('2 days in Lisbon, museums');

    await pressLabel('Allow AI features');

    expect(await screen.findByText('29 of 30 requests left today')).toBeOnTheScreen();
  });

  it('refuses 1,001 characters without losing any', async () => {
    await openAssistant();

    await sendMessage('a'.repeat(1001));

    expect(screen.getByText(/up to 1,000 characters. Remove 1 /)).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('a'.repeat(1001));
  });

  it('is disabled offline', async () => {
    const { setIsOnline } = await openAssistant();
    setIsOnline(false);

    await sendMessage();

    expect(screen.getByText(/The assistant needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('shows the stage that the server reports', async () => {
    const { server, adapters } = await openPendingReply();
    const { id = '', threadId = '' } = server.assistant.messages[0] ?? {};

    act(() => {
      for (const listener of adapters.socket.listeners('reply:stage')) {
        listener({ threadId, userMessageId: id, stage: 'ranking' });
      }
    });

    expect(screen.getByLabelText('Choosing the best for you')).toBeOnTheScreen();
  });

  it('returns the text of a cancelled message', async () => {
    await openPendingReply();

    await pressLabel('Cancel');

    expect(await screen.findByText('You stopped this reply.')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue(REQUEST_TEXT);
  });

  it('shows a reply that finished while the app was closed', async () => {
    const { server, adapters, runtime, finishReply } = await openPendingReply();
    await screen.unmountAsync();
    runtime.sessionStore.setState({ session: null });
    finishReply();

    await openAssistant(server, adapters);

    expect(await screen.findByLabelText('Save all (5)')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('');
  });
});

describe('failures', () => {
  it('keeps the text after a timeout', async () => {
    await openFailedReply('AI_TIMEOUT');

    expect(screen.getByText('No reply in time')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue(REQUEST_TEXT);
  });

  it('keeps the text after a refusal', async () => {
    await openReply({ kind: 'refusal', text: 'I can only help with travel.' });

    expect(getComposer()).toHaveDisplayValue(REQUEST_TEXT);
  });

  it('keeps the text at the daily cap', async () => {
    const { server } = await openAssistant();
    server.assistant.remainingRequestCount = 0;

    await sendMessage();

    await screen.findByText('0 of 30 requests left today');
    expect(screen.getByText(/used today's 30 requests/)).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue(REQUEST_TEXT);
  });

  it('retries without storing the message twice', async () => {
    const server = await openFailedReply('AI_TIMEOUT');
    server.assistant.generateContent = () => createItineraryContent();

    await pressLabel('Retry');

    await screen.findByLabelText('Save all (5)');
    expect(server.assistant.messages).toHaveLength(2);
  });

  it('plans from interests while the model is down', async () => {
    const server = await openFailedReply('AI_UNAVAILABLE');
    server.assistant.preferences.destinationId = 'lisbon';
    await pressLabel('Plan from my interests');
    await pressLabel('History');

    await pressLabel('Plan my trip');

    expect(await screen.findByText(/^Planned from your interests/)).toBeOnTheScreen();
    expect(server.assistant.preferences.interests).toEqual(['history']);
  });
});

describe('a revision that adds day 2', () => {
  function openRevision() {
    const previousStops = [{ placeId: TIME_OUT_MARKET.id, dayNumber: 1 }];
    return openReply(createItineraryContent([[TIME_OUT_MARKET], [BELEM_TOWER]], { previousStops }));
  }

  it('lists the steps of day 2 only', async () => {
    await openRevision();

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(BELEM_TOWER.name);
  });

  it('lists day 1 on request', async () => {
    await openRevision();

    await pressLabel(/^Show Day 1/);

    expect(screen.getByRole('checkbox', { name: TIME_OUT_MARKET.name })).toBeOnTheScreen();
  });
});

describe('replies', () => {
  it('announces a new reply to screen readers', async () => {
    await openReply({ ...createItineraryContent(), text: 'Two easy days.' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Two easy days.');
  });

  it('opens a place that an answer mentions', async () => {
    const mentionedPlaces = [{ place: TIME_OUT_MARKET, reason: 'Many kitchens in one hall' }];
    await openReply({ kind: 'answer', text: 'Try the market.', mentionedPlaces });

    await pressText('Many kitchens in one hall');

    expect(await screen.findByLabelText('Add to plan')).toBeOnTheScreen();
  });

  it('sends the text of a clarification chip', async () => {
    const chips = [{ label: 'Porto', text: '2 days in Porto' }];
    const { server } = await openReply({ kind: 'clarification', text: 'Which city?', chips });

    await pressLabel('Porto');

    await waitFor(() => expect(server.assistant.messages[2]?.text).toBe('2 days in Porto'));
  });

  it('shows the pins of the selected day', async () => {
    await openReply();

    await pressLabel('Day 2');

    expect(screen.getByLabelText('Stop 2: Belém Tower')).toBeOnTheScreen();
  });

  it('renders only a part of a 14-day reply', async () => {
    const server = createServer();
    const day = Array.from({ length: 6 }, () => TIME_OUT_MARKET);
    server.assistant.generateContent = () =>
      createItineraryContent(Array.from({ length: 14 }, () => day));
    await openAssistant(server);

    await sendMessage();

    expect(await screen.findByText(/^Day 1 ·/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Day 14 ·/)).toBeNull();
  });
});

describe('history', () => {
  async function openHistory(replyCount = 1) {
    const server = createServer();
    insertThread(server, 'Tipping in Rome', replyCount);
    await openAssistant(server);
    await pressLabel('Chat history');
  }

  it('loads older messages at the start of the list', async () => {
    await openHistory(11);
    await pressText('Tipping in Rome');
    await screen.findByText('Answer 11');

    for (const y of [3000, 0]) {
      fireEvent.scroll(screen.getByTestId('message-list'), {
        nativeEvent: { contentOffset: { y } },
      });
    }

    expect(await screen.findByText('Answer 1')).toBeOnTheScreen();
  });

  it('starts a new chat', async () => {
    await openReply();
    await pressLabel('Chat history');

    await pressLabel('New chat');

    expect(await screen.findByText('Where to next?')).toBeOnTheScreen();
  });

  it('renames a chat', async () => {
    await openHistory();
    await pressLabel('Options for Tipping in Rome');
    await pressText('Rename');
    await typeText('Name', ' Rome notes ');

    await pressLabel('Save');

    expect(await screen.findByLabelText('Options for Rome notes')).toBeOnTheScreen();
  });

  it('deletes a chat after a confirmation', async () => {
    await openHistory();
    await pressLabel('Options for Tipping in Rome');
    await pressText('Delete');

    await pressLabel('Delete chat');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });
});
