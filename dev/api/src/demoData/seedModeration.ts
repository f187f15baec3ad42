import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { findUserIdByEmail, updateUserRow } from '@wayfinch/backend/src/models/user.model.ts';
import { createComment } from '@wayfinch/backend/src/services/community/comment.service.ts';
import { createPost } from '@wayfinch/backend/src/services/community/publish.service.ts';
import { submitHostApplication } from '@wayfinch/backend/src/services/moderation/hostApplication.service.ts';
import { createReport } from '@wayfinch/backend/src/services/moderation/report.service.ts';
import type { ReportRequest } from '@wayfinch/common';
import { TEST_LOGINS } from '../testLogins.ts';
import { findOrInsertDemoUser } from './findOrInsertDemoUser.ts';
import { offsetClock } from './offsetClock.ts';

const APPLICANT = { email: 'duarte@example.com', displayName: 'Duarte' };
const SPAMMER = { email: 'ticket-deals@example.com', displayName: 'Cheap Tickets 24h' };

// Older than the demo posts, so that the feed opens on those.
const CONTENT_AGE_DAYS = 14;

async function seedAuthor(dependencies: Dependencies, author: typeof APPLICANT): Promise<string> {
  const userId = await findOrInsertDemoUser(dependencies, author);
  await updateUserRow(dependencies.database, userId, { hasAcceptedTerms: true });
  return userId;
}

function seedTip(dependencies: Dependencies, authorId: string, text: string) {
  const tip = { id: randomUUID(), city: 'Porto', text, photoIds: [] };
  return createPost(dependencies, authorId, { ...tip, type: 'recommendation' });
}

async function seedContent(dependencies: Dependencies) {
  const applicantId = await seedAuthor(dependencies, APPLICANT);
  const spammerId = await seedAuthor(dependencies, SPAMMER);
  const tip = await seedTip(
    dependencies,
    applicantId,
    'Cross the top deck of the Dom Luís bridge before sunset, then sit in Jardim do Morro.',
  );
  const spamPost = await seedTip(
    dependencies,
    spammerId,
    'SKIP EVERY QUEUE!!! All museum tickets 90% off, today only. Message me to pay.',
  );
  const spamComment = await createComment(dependencies, spammerId, {
    id: randomUUID(),
    postId: tip.id,
    text: 'Why walk? Buy a cable car ticket from me instead.',
  });
  return { applicantId, spammerId, spamPostId: spamPost.id, spamCommentId: spamComment.id };
}

/** Creates a hidden post, a reported comment and profile, and a host application, once. */
export async function seedModeration(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  if (await findUserIdByEmail(database, APPLICANT.email)) return;

  const moderatorId = await findOrInsertDemoUser(dependencies, TEST_LOGINS.moderator);
  const collaboratorId = await findOrInsertDemoUser(dependencies, TEST_LOGINS.collaborator);
  await updateUserRow(database, moderatorId, { isModerator: true });

  const { applicantId, spammerId, spamPostId, spamCommentId } = await seedContent(
    offsetClock(dependencies, { days: -CONTENT_AGE_DAYS }),
  );
  const reports: [string, ReportRequest][] = [
    [applicantId, { targetType: 'post', targetId: spamPostId, reason: 'spam' }],
    [collaboratorId, { targetType: 'post', targetId: spamPostId, reason: 'spam' }],
    [moderatorId, { targetType: 'post', targetId: spamPostId, reason: 'unsafe' }],
    [applicantId, { targetType: 'comment', targetId: spamCommentId, reason: 'spam' }],
    [applicantId, { targetType: 'profile', targetId: spammerId, reason: 'spam' }],
  ];
  for (const [reporterId, report] of reports) await createReport(dependencies, reporterId, report);

  await submitHostApplication(dependencies, applicantId, {
    city: 'Porto',
    bio: 'Born in Bonfim, and I drive the number 1 tram along the river. I know where to eat well for ten euros.',
    languages: ['pt', 'en', 'es'],
  });
}
