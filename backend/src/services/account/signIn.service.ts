import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import {
  ApiError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  SIGN_IN_RESEND_INTERVAL_S,
  type Language,
  type SignInRequest,
  type SignInResponse,
} from '@wayfinch/common';
import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import type { Email } from '../../clients/mailer.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTranslator } from '../../locales/getTranslator.ts';
import {
  deleteSignInCode,
  recordSignInAttempt,
  replaceSignInCode,
} from '../../models/signInCode.model.ts';
import { findOrInsertUser } from '../../models/user.model.ts';
import { consumeQuota, refundQuota } from '../quota.service.ts';
import { createSession } from './session.service.ts';
import {
  EMAIL_QUOTA,
  getEmailQuotaSubject,
  getIpQuota,
  getIpQuotaSubject,
} from './signInQuotas.ts';

const SALT_LENGTH_BYTES = 16;
const CODE_HASH_LENGTH_BYTES = 32;

interface CodeRequest {
  email: string;
  ipAddress: string;
  language: Language;
  /** The locale key of the email, which says what the code is for. */
  emailKey: 'signInEmail' | 'accountDeletion.email';
}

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

function createCodeEmail({ email, language, emailKey }: CodeRequest, code: string): Email {
  const translate = getTranslator(language);
  return {
    to: email,
    subject: translate(`${emailKey}.subject`, { code }),
    text: translate(`${emailKey}.text`, { code, minutes: SIGN_IN_CODE_TTL_MINUTES }),
  };
}

export async function sendSignInCode(
  { database, mailer, clock, config, logger }: Dependencies,
  request: CodeRequest,
): Promise<void> {
  const { email, ipAddress } = request;
  const now = clock.now();
  const { code, salt, codeHash } = await generateCode();
  const emailUse = { subject: getEmailQuotaSubject(email), usedAt: now };
  const ipUse = { subject: getIpQuotaSubject(ipAddress), usedAt: now };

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
    await consumeQuota(transaction, getIpQuota(config), ipUse);
  });

  try {
    await mailer.sendEmail(createCodeEmail(request, code));
  } catch (error) {
    // An SMTP response can quote the recipient and the subject.
    const cause = String(error).replaceAll(email, '[recipient]').replaceAll(code, '[code]');
    logger.error('SMTP delivery failed', { cause });
    await deleteSignInCode(database, email, codeHash);
    await refundQuota(database, EMAIL_QUOTA, emailUse);
    throw new ApiError('MAIL_UNAVAILABLE', 'The SMTP server did not accept the message');
  }
}

/** Runs `onRedeemed` in the transaction that deletes the code. Throws INVALID_SIGN_IN_CODE. */
export async function redeemSignInCode<Result>(
  { database, clock }: Dependencies,
  { email, code }: SignInRequest,
  onRedeemed: (transaction: Database) => Promise<Result>,
): Promise<Result> {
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
    return onRedeemed(transaction);
  });
}

export function signInWithCode(
  dependencies: Dependencies,
  { email, code, language }: SignInRequest & { language: Language },
): Promise<SignInResponse> {
  const now = dependencies.clock.now();
  return redeemSignInCode(dependencies, { email, code }, async (transaction) => {
    const user = await findOrInsertUser(transaction, { email, language, createdAt: now });
    return { token: await createSession(transaction, user.id, now), user };
  });
}
