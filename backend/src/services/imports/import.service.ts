import {
  ApiError,
  getPostLink,
  MAX_SCREENSHOT_EDGE_PX,
  toCustomPlace,
  type ImportCandidate,
  type ImportJob,
  type ImportSummary,
  type Language,
  type Page,
} from '@wayfinch/common';
import { pick } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import { createPage, type PageQuery } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listCandidateRows } from '../../models/importCandidate.model.ts';
import {
  deleteImportJob,
  enqueueImportRun,
  findImportJob,
  IMPORT_SUMMARY_COLUMNS,
  insertImportJob,
  listImportSummaryRows,
  type ImportJobKey,
  type ImportJobRow,
  type NewImportJobRow,
} from '../../models/importJob.model.ts';
import { listPlacesByIds } from '../../models/place.model.ts';
import { assertAiConsent } from '../assistant/aiConsent.ts';
import { normalizeImage } from '../image.service.ts';
import { consumeQuota } from '../quota.service.ts';
import { getCurrentUser } from '../account/user.service.ts';
import { failExpiredImports, IMPORT_QUOTA } from './endImport.ts';

interface ImportRequest extends ImportJobKey {
  language: Language;
}

export async function getImportJobRow(
  database: Database,
  { id, userId }: ImportJobKey,
): Promise<ImportJobRow> {
  const row = await findImportJob(database, id);
  if (row?.userId !== userId) throw new ApiError('NOT_FOUND', `Import ${id} does not exist`);
  return row;
}

async function listResults(database: Database, jobId: string): Promise<ImportCandidate[]> {
  const rows = await listCandidateRows(database, jobId);
  const placeIds = rows.flatMap((row) => row.placeId ?? []);
  const places = await listPlacesByIds(database, placeIds);
  return rows.map(({ id, name, confidence, placeId, customPlace }) => {
    const place = customPlace
      ? toCustomPlace(customPlace)
      : places.find((storedPlace) => storedPlace.id === placeId);
    if (!place) return { id, name, confidence, placeId: null, lat: null, lng: null, place: null };
    return { id, name, confidence, placeId: place.id, lat: place.lat, lng: place.lng, place };
  });
}

export async function getImport(dependencies: Dependencies, key: ImportJobKey): Promise<ImportJob> {
  const { database } = dependencies;
  await failExpiredImports(dependencies);
  const row = await getImportJobRow(database, key);
  const results = await listResults(database, row.id);
  return {
    ...pick(row, [...IMPORT_SUMMARY_COLUMNS, 'sourceText', 'texts', 'area']),
    createdAt: row.createdAt.toISOString(),
    resultCount: results.length,
    results,
  };
}

/** A repeated id returns the existing job and uses no quota. */
async function createImport(
  dependencies: Dependencies,
  job: Omit<NewImportJobRow, 'createdAt' | 'leaseExpiresAt'>,
): Promise<ImportJob> {
  const { database, clock } = dependencies;
  assertAiConsent(await getCurrentUser(dependencies, job.userId));
  const now = clock.now();
  await database.transaction().execute(async (transaction) => {
    const row = { ...job, createdAt: now, leaseExpiresAt: now };
    if (!(await insertImportJob(transaction, row))) return;
    await consumeQuota(transaction, IMPORT_QUOTA, { subject: job.userId, usedAt: now });
    await enqueueImportRun(transaction, job.id);
  });
  return getImport(dependencies, job);
}

export function createLinkImport(
  dependencies: Dependencies,
  request: ImportRequest,
  sourceText: string,
): Promise<ImportJob> {
  const { platform, url: sourceUrl } = getPostLink(sourceText);
  return createImport(dependencies, {
    ...request,
    sourceType: 'link',
    sourceText,
    sourceUrl,
    platform,
  });
}

export async function createImageImport(
  dependencies: Dependencies,
  request: ImportRequest,
  imageBytes: Buffer,
): Promise<ImportJob> {
  const { jpeg } = await normalizeImage(imageBytes, MAX_SCREENSHOT_EDGE_PX);
  return createImport(dependencies, { ...request, sourceType: 'image', jpeg });
}

export async function listImports(
  dependencies: Dependencies,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<ImportSummary>> {
  await failExpiredImports(dependencies);
  const rows = await listImportSummaryRows(dependencies.database, userId, pageQuery);
  const page = createPage(rows, pageQuery.limit, ({ id, createdAt }) => ({
    id,
    timestamp: createdAt,
  }));
  const items = page.items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { ...page, items };
}

/** Also cancels a running job: its worker aborts at the next lease renewal. */
export async function deleteImport({ database }: Dependencies, key: ImportJobKey): Promise<void> {
  const { id } = await getImportJobRow(database, key);
  await deleteImportJob(database, id);
}
