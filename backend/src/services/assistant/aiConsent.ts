import { ApiError, type User } from '@wayfinch/common';

export function assertAiConsent(user: User): void {
  if (!user.hasAiConsent) {
    throw new ApiError('AI_CONSENT_REQUIRED', 'hasAiConsent must be true before an AI request');
  }
}
