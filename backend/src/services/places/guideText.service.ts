import { setTimeout as waitForMs } from 'node:timers/promises';
import { AI_TIMEOUT_MS, ApiError, MAX_DESCRIPTIONS_PER_DAY } from '@wayfinch/common';
import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { DescribePlaceInput } from '../../clients/aiClient.ts';
import { sanitizeModelText } from '../../clients/sanitizeModelText.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  claimGuideText,
  deletePendingGuideText,
  findGuideTextStatus,
  updateGuideText,
  type GuideTextKey,
} from '../../models/guideText.model.ts';
import { assertAiConsent } from '../assistant/aiConsent.ts';
import { consumeQuota, refundQuota, type Quota } from '../quota.service.ts';
import { getCurrentUser } from '../account/user.service.ts';

const MAX_GUIDE_TEXT_LENGTH = 2000;
const POLL_INTERVAL_MS = 200;

/** Outlasts the AI call, so that a claim expires only when its server has stopped. */
const CLAIM_TTL_MS = AI_TIMEOUT_MS + 5000;

/** After this time, the model is asked again about a subject that it did not know. */
const UNAVAILABLE_TTL_DAYS = 7;

const DESCRIPTION_QUOTA: Quota = {
  name: 'descriptions',
  limit: MAX_DESCRIPTIONS_PER_DAY,
  window: 'day',
  errorCode: 'DESCRIPTION_QUOTA_EXCEEDED',
};

interface GuideTextRequest {
  userId: string;
  key: GuideTextKey;
  input: DescribePlaceInput;
}

/** Returns false when another request holds the claim. A quota error rolls the claim back. */
function claimWithQuota(
  { database }: Dependencies,
  { userId, key }: GuideTextRequest,
  now: Date,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const expiresAt = addMilliseconds(now, CLAIM_TTL_MS);
    if (!(await claimGuideText(transaction, key, { now, expiresAt }))) return false;
    await consumeQuota(transaction, DESCRIPTION_QUOTA, { subject: userId, usedAt: now });
    return true;
  });
}

async function generateGuideText(
  { database, aiClient }: Dependencies,
  { userId, key, input }: GuideTextRequest,
  claimedAt: Date,
): Promise<void> {
  try {
    const signal = AbortSignal.timeout(AI_TIMEOUT_MS);
    const reply = await aiClient.describePlace(input, { language: key.language, signal });
    const text = sanitizeModelText(reply.text ?? '', MAX_GUIDE_TEXT_LENGTH);
    await updateGuideText(
      database,
      key,
      text
        ? { status: 'done', text, expiresAt: null }
        : {
            status: 'unavailable',
            text: null,
            expiresAt: addDays(claimedAt, UNAVAILABLE_TTL_DAYS),
          },
    );
  } catch (error) {
    await deletePendingGuideText(database, key);
    await refundQuota(database, DESCRIPTION_QUOTA, { subject: userId, usedAt: claimedAt });
    throw error;
  }
}

/** Asks the model for a text once. A parallel request for the same text waits for that result. */
export async function ensureGuideText(
  dependencies: Dependencies,
  request: GuideTextRequest,
): Promise<void> {
  const { database, clock } = dependencies;
  assertAiConsent(await getCurrentUser(dependencies, request.userId));

  const claimedAt = clock.now();
  if (await claimWithQuota(dependencies, request, claimedAt)) {
    return generateGuideText(dependencies, request, claimedAt);
  }

  let status = await findGuideTextStatus(database, request.key, clock.now());
  while (status === 'pending') {
    await waitForMs(POLL_INTERVAL_MS);
    status = await findGuideTextStatus(database, request.key, clock.now());
  }
  if (!status) {
    throw new ApiError(
      'AI_UNAVAILABLE',
      `Generation of the text of ${request.key.subjectId} failed`,
    );
  }
}
