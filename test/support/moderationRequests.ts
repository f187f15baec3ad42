import {
  AUTO_HIDE_REPORT_COUNT,
  createPageSchema,
  hostApplicationSchema,
  moderationCaseSchema,
  type CaseDecision,
  type HostApplication,
  type HostDecision,
  type HostProfile,
  type ModerationCase,
  type ReportReason,
  type ReportTarget,
} from '@wayfinch/common';
import type { TestApi } from './createTestServer.ts';
import { createUser, type TestUser } from './createUser.ts';

export const HOST_PROFILE: HostProfile = {
  city: 'Lisbon',
  bio: 'I grew up in Alfama and have walked every stairway in it. Ask me where to hear fado.',
  languages: ['pt', 'en'],
};

export const casePageSchema = createPageSchema(moderationCaseSchema);

/** Empties both queues, which the tests on one server share. */
export async function clearModerationQueues({ dependencies }: TestApi): Promise<void> {
  const { database } = dependencies;
  await database.deleteFrom('moderationCases').execute();
  await database
    .updateTable('users')
    .set({ hostStatus: 'rejected' })
    .where('hostStatus', '=', 'pending')
    .execute();
}

export function postReport(user: TestUser, target: ReportTarget, reason: ReportReason = 'spam') {
  return user.api.post('/reports').send({ ...target, reason });
}

/** Sends one report from each of `reporterCount` new users, in parallel. */
export async function reportAsNewUsers(
  server: TestApi,
  target: ReportTarget,
  reporterCount = AUTO_HIDE_REPORT_COUNT,
): Promise<TestUser[]> {
  const reporters = await Promise.all(
    Array.from({ length: reporterCount }, () => createUser(server)),
  );
  await Promise.all(reporters.map((reporter) => postReport(reporter, target).expect(204)));
  return reporters;
}

export async function listCases(moderator: TestUser): Promise<ModerationCase[]> {
  return casePageSchema.parse((await moderator.api.get('/moderation/cases')).body).items;
}

export async function getFirstCase(moderator: TestUser): Promise<ModerationCase> {
  const [moderationCase] = await listCases(moderator);
  if (!moderationCase) throw new Error('The moderation queue is empty');
  return moderationCase;
}

export function postCaseDecision(
  moderator: TestUser,
  caseId: string,
  action: CaseDecision['action'],
) {
  return moderator.api.post(`/moderation/cases/${caseId}/decision`).send({ action });
}

export async function decideFirstCase(moderator: TestUser, action: CaseDecision['action']) {
  const { id } = await getFirstCase(moderator);
  await postCaseDecision(moderator, id, action).expect(204);
}

export async function applyAsHost(
  user: TestUser,
  fields: Partial<HostProfile> = {},
): Promise<HostApplication> {
  const response = await user.api.put('/me/host-application').send({ ...HOST_PROFILE, ...fields });
  return hostApplicationSchema.parse(response.body);
}

export function postHostDecision(moderator: TestUser, applicant: TestUser, decision: HostDecision) {
  return moderator.api
    .post(`/moderation/host-applications/${applicant.id}/decision`)
    .send(decision);
}
