import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReplyContent } from '@wayfinch/common';
import type { AppAdapters } from '@wayfinch/mobile/src/adapters/appAdapters';
import type { InMemoryServer } from '../../inMemoryServer/createInMemoryServer.ts';
import { createItineraryContent, createReply } from '../../inMemoryServer/replyFixtures.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';
import { createServer } from './serverSetup';
import { pressLabel } from './userActions';
import { renderApp } from './renderApp';

export const REQUEST_TEXT = 'Lisbon for two days';

export async function openAssistant(server = createServer(), adapters?: Partial<AppAdapters>) {
  const app = await renderApp({ server, adapters, routes: [{ name: 'Assistant' }] });
  await screen.findByText(/requests left today/);
  return app;
}

export function getComposer() {
  return screen.getByLabelText('Message');
}

export async function sendMessage(text = REQUEST_TEXT): Promise<void> {
  fireEvent.changeText(getComposer(), text);
  await pressLabel('Send');
}

export async function openReply(
  content: Partial<ReplyContent> = createItineraryContent(),
  server = createServer(),
) {
  server.assistant.generateContent = () => content;
  const app = await openAssistant(server);
  await sendMessage();
  await screen.findByLabelText('Report this reply');
  return app;
}

/** Keeps the next reply pending until the returned function is called. */
export function deferReply({ assistant }: InMemoryServer): () => void {
  let resolveContent: (content: ReplyContent) => void;
  const content = new Promise<ReplyContent>((resolve) => (resolveContent = resolve));
  assistant.generateContent = () => content;
  return () => resolveContent(createItineraryContent());
}

/** Stores a thread whose replies read "Answer 1", "Answer 2" and so on. */
export function insertThread({ assistant }: InMemoryServer, title: string, replyCount = 1): void {
  const threadId = randomUUID();
  const createdAt = TEST_START_TIME;
  assistant.threads.push({
    id: threadId,
    title,
    planId: null,
    savedMessageId: null,
    createdAt,
    updatedAt: createdAt,
  });
  for (let replyNumber = 1; replyNumber <= replyCount; replyNumber++) {
    const reply = createReply({ threadId, kind: 'answer', text: `Answer ${replyNumber}` });
    assistant.messages.push(
      { id: reply.userMessageId, threadId, role: 'user', text: 'Question', createdAt },
      reply,
    );
  }
}
