import { randomUUID } from 'node:crypto';
import type { Ad, HostApplication, ModerationCase, PublicUser } from '@wayfinch/common';
import { TEST_START_TIME } from '../support/fakeClock.ts';

export const KAI: PublicUser = { id: randomUUID(), displayName: 'Kai', avatarUrl: null };

export const APPLICATION: HostApplication = {
  applicant: KAI,
  status: 'pending',
  city: 'Lisbon',
  bio: 'I grew up in Alfama.',
  languages: ['pt'],
  rejectionReason: null,
  submittedAt: TEST_START_TIME,
};

export const SPAM_CASE: ModerationCase = {
  id: randomUUID(),
  target: { targetType: 'post', targetId: randomUUID() },
  content: {
    author: KAI,
    context: 'Lisbon',
    paragraphs: ['Cheap tickets'],
    imageIds: [],
    isHidden: true,
  },
  reasonCounts: [{ reason: 'spam', reportCount: 3 }],
  openedAt: TEST_START_TIME,
};

export const AD: Ad = {
  id: 'tagus-sail',
  advertiserName: 'Vela Lenta',
  title: 'Sunset sail on the Tagus',
  url: 'https://sail.example',
  illustration: null,
  destinationName: 'Lisbon',
  category: null,
};
