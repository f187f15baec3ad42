import type {
  Area,
  CustomPlace,
  ImportErrorCode,
  ImportStage,
  ImportStatus,
  ImportSummary,
  ImportText,
  Language,
  LinkPlatform,
} from '@wayfinch/common';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface ImportTables {
  importJobs: {
    id: string;
    userId: string;
    sourceType: ImportSummary['sourceType'];
    sourceText: string | null;
    sourceUrl: string | null;
    platform: LinkPlatform | null;
    jpeg: Buffer | null;
    language: Language;
    status: Generated<ImportStatus>;
    stage: ImportStage | null;
    error: ImportErrorCode | null;
    title: string | null;
    texts: JSONColumnType<ImportText[], string | undefined>;
    area: Area | null;
    leaseExpiresAt: Date;
    createdAt: Date;
  };
  importCandidates: {
    jobId: string;
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    name: string;
    confidence: number;
    placeId: string | null;
    customPlace: CustomPlace | null;
    isRemoved: Generated<boolean>;
  };
}
