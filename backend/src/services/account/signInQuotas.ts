import { hash } from 'node:crypto';
import { MAX_SIGN_IN_CODES_PER_HOUR } from '@wayfinch/common';
import type { ServerConfig } from '../../config/config.ts';
import type { Quota } from '../quota.service.ts';

/** 16 bits: about 65,000 IPv4 addresses share each value, so a search of all cannot find the one. */
const IP_BUCKET_HEX_DIGIT_COUNT = 4;

export const EMAIL_QUOTA: Quota = {
  name: 'signInCodesPerEmail',
  limit: MAX_SIGN_IN_CODES_PER_HOUR,
  window: 'hour',
  errorCode: 'SIGN_IN_LIMIT_REACHED',
};

export function getIpQuota(config: ServerConfig): Quota {
  return { ...EMAIL_QUOTA, name: 'signInCodesPerIp', limit: config.maxSignInCodesPerIpPerHour };
}

/** Not truncated, because addresses that shared this low limit would lock each other out. */
export function getEmailQuotaSubject(email: string): string {
  return hash('sha256', email);
}

/** A salt would not hide `ipAddress`, because every instance would read it from the database. */
export function getIpQuotaSubject(ipAddress: string): string {
  return hash('sha256', ipAddress).slice(0, IP_BUCKET_HEX_DIGIT_COUNT);
}
