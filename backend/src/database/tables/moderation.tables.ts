import type { ReportReason, ReportTarget } from '@wayfinch/common';

export interface ModerationTables {
  reports: {
    reporterId: string;
    targetType: ReportTarget['targetType'];
    targetId: string;
    reason: ReportReason;
    createdAt: Date;
  };
}
