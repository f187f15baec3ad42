import { hash, randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import {
  ApiError,
  MAX_SIGN_IN_CODES_PER_HOUR,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  SIGN_IN_RESEND_INTERVAL_S,
  type Language,
  type SignInRequest,
  type SignInResponse,
} from '@wayfinch/common';
import { subMinutes, subSeconds } from 'date-fns';
import type { Email } from '../clients/mailer.ts';
import type { Dependencies } from '../dependencies.ts';
import { getTranslator } from '../locales/getTranslator.ts';
import {
  deleteSignInCode,
  recordSignInAttempt,
  replaceSignInCode,
} from '../models/signInCode.model.ts';
import { findOrInsertUser } from '../models/user.model.ts';
import { consumeQuota, refundQuota, type Quota } from './quota.service.ts';
import { createSession } from './session.service.ts';

const SALT_LENGTH_BYTES = 16;
const CODE_HASH_LENGTH_BYTES = 32;

const EMAIL_QUOTA: Quota = {
  name: 'signInCodesPerEmail',
  limit: MAX_SIGN_IN_CODES_PER_HOUR,
  window: 'hour',
  errorCode: 'SIGN_IN_LIMIT_REACHED',
};

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

/** Uses scrypt because a fast hash of six digits is reversed in under a second. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return deriveKey(code, salt, CODE_HASH_LENGTH_BYTES);
}

async function generateCode(): Promise<{ code: string; salt: Buffer; codeHash: Buffer }> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(SALT_LENGTH_BYTES);
  return { code, salt, codeHash: await hashCode(code, salt) };
}

function createCodeEmail(to: string, code: string, language: Language): Email {
  const t = getTranslator(language);
  return {
    to,
    subject: t('signInEmail.subject', { code }),
    text: t('signInEmail.text', { code, minutes: SIGN_IN_CODE_TTL_MINUTES }),
  };
}

export async function sendSignInCode(
  { database, mailer, clock, config, logger }: Dependencies,
  { email, ipAddress, language }: { email: string; ipAddress: string; language: Language },
): Promise<void> {
  const now = clock.now();
  const { code, salt, codeHash } = await generateCode();
  const emailUse = { subject: hash('sha256', email), usedAt: now };
  const ipUse = { subject: hash('sha256', ipAddress), usedAt: now };
  const ipQuota = {
    ...EMAIL_QUOTA,
    name: 'signInCodesPerIp',
    limit: config.maxSignInCodesPerIpPerHour,
  };

  await database.transaction().execute(async (transaction) => {
    const row = { email, codeHash, salt, attemptCount: 0, createdAt: now };
    const isStored = await replaceSignInCode(
      transaction,
      row,
      subSeconds(now, SIGN_IN_RESEND_INTERVAL_S),
    );
    if (!isStored) {
      throw new ApiError(
        'SIGN_IN_CODE_ALREADY_SENT',
        `A code was sent to this email within the last ${SIGN_IN_RESEND_INTERVAL_S} s`,
      );
    }
    await consumeQuota(transaction, EMAIL_QUOTA, emailUse);
    await consumeQuota(transaction, ipQuota, ipUse);
  });

  try {
    await mailer.sendEmail(createCodeEmail(email, code, language));
  } catch (error) {
    // An SMTP response can quote the recipient.
    logger.error('SMTP delivery failed', { cause: String(error).replaceAll(email, '[recipient]') });
    await deleteSignInCode(database, email, codeHash);
    await refundQuota(database, EMAIL_QUOTA, emailUse);
    throw new ApiError('MAIL_UNAVAILABLE', 'The SMTP server did not accept the message');
  }
}

export async function signInWithCode(
  { database, clock }: Dependencies,
  { email, code, language }: SignInRequest & { language: Language },
): Promise<SignInResponse> {
  const now = clock.now();
  const invalidCodeError = new ApiError('INVALID_SIGN_IN_CODE', 'code is wrong, expired or used');
  const attempt = await recordSignInAttempt(
    database,
    email,
    subMinutes(now, SIGN_IN_CODE_TTL_MINUTES),
  );
  if (!attempt) throw invalidCodeError;

  const codeHash = await hashCode(code, attempt.salt);
  return database.transaction().execute(async (transaction) => {
    const isCorrect = await deleteSignInCode(transaction, email, codeHash);
    if (!isCorrect) throw invalidCodeError;

    const user = await findOrInsertUser(transaction, { email, language, createdAt: now });
    return { token: await createSession(transaction, user.id, now), user };
  });
}
