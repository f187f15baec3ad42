import type { HostStatus, Interest, Language, Pace, Units } from '@wayfinch/common';
import type { Generated } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: Generated<string>;
    avatarImageId: string | null;
    homeCity: string | null;
    language: Language;
    units: Generated<Units>;
    proximityAlerts: Generated<boolean>;
    alertRadiusM: number;
    interests: Generated<Interest[]>;
    pace: Generated<Pace>;
    hasAiConsent: Generated<boolean>;
    hasAcceptedTerms: Generated<boolean>;
    isHiddenFromLeaderboard: Generated<boolean>;
    xp: Generated<number>;
    hostStatus: Generated<HostStatus>;
    isModerator: Generated<boolean>;
    isProfileHidden: Generated<boolean>;
    createdAt: Date;
  };
  images: {
    id: Generated<string>;
    ownerId: string | null;
    jpeg: Buffer;
    width: number;
    height: number;
    isHidden: Generated<boolean>;
    createdAt: Date;
  };
  signInCodes: {
    email: string;
    codeHash: Buffer;
    salt: Buffer;
    attemptCount: number;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    expiresAt: Date;
  };
  deletedAccountTokens: {
    tokenHash: Buffer;
    expiresAt: Date;
  };
  quotaCounters: {
    subject: string;
    name: string;
    windowStart: Date;
    usedCount: number;
  };
}
