import type {
  HostProfile,
  RejectionReason,
  ReportReason,
  ReportTargetType,
} from '@wayfinch/common';
import type { Generated } from 'kysely';

export type CaseStatus = 'open' | 'kept' | 'removed';

export type CaseTargetColumn = 'postId' | 'commentId' | 'profileId' | 'replyId' | 'adId';

export interface ModerationTables {
  moderationCases: Record<CaseTargetColumn, string | null> & {
    id: Generated<string>;
    targetType: ReportTargetType;
    status: CaseStatus;
    openedAt: Date;
  };
  reports: {
    caseId: string;
    reporterId: string;
    reason: ReportReason;
    isReviewed: Generated<boolean>;
    createdAt: Date;
  };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  hostApplications: HostProfile & {
    userId: string;
    rejectionReason: RejectionReason | null;
    submittedAt: Date;
  };
}
