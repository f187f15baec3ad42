import type { HostProfile, RejectionReason, ReportReason, ReportTarget } from '@wayfinch/common';

export interface ModerationTables {
  reports: {
    reporterId: string;
    targetType: ReportTarget['targetType'];
    targetId: string;
    reason: ReportReason;
    createdAt: Date;
  };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  hostApplications: HostProfile & {
    userId: string;
    rejectionReason: RejectionReason | null;
    submittedAt: Date;
  };
}
