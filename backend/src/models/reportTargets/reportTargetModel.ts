import type { ReportedContent } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { CaseTargetColumn } from '../../database/tables/moderation.tables.ts';

/** The SQL of moderation for one type of reportable item. */
export interface ReportTargetModel {
  caseColumn: CaseTargetColumn;
  /** Locks the row until the transaction ends. Returns undefined when it does not exist. */
  lockRow: (transaction: Database, id: string) => Promise<{ ownerId: string | null } | undefined>;
  findContent: (database: Database, id: string) => Promise<ReportedContent | undefined>;
  /** Omitted for an item that only its owner can see and report. */
  setHidden?: (transaction: Database, id: string, isHidden: boolean) => Promise<void>;
  removeContent: (transaction: Database, id: string) => Promise<unknown>;
}
