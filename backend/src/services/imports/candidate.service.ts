import {
  ApiError,
  isImportActive,
  MAX_IMPORT_CANDIDATE_COUNT,
  type CandidateInput,
  type ImportJob,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  listCandidateRows,
  removeDuplicateCandidates,
  updateCandidateRemoval,
  upsertCandidate,
  type CandidateFields,
  type CandidateKey,
} from '../../models/importCandidate.model.ts';
import type { ImportJobKey, ImportJobRow } from '../../models/importJob.model.ts';
import { listAccessiblePlaces } from '../../models/placeAccess.model.ts';
import { getImport, getImportJobRow } from './import.service.ts';
import { matchCatalogPlace, toCandidateFields } from './resolveCandidates.ts';

interface CandidateReference extends ImportJobKey {
  candidateId: string;
}

async function resolveInput(
  database: Database,
  { userId, area }: ImportJobRow,
  input: CandidateInput,
): Promise<CandidateFields> {
  if ('name' in input) {
    return toCandidateFields(
      await matchCatalogPlace(database, input.name, { area, countryCode: null }),
    );
  }
  if ('customPlace' in input) {
    const { customPlace } = input;
    return { name: customPlace.name, confidence: 1, placeId: null, customPlace };
  }

  const [place] = await listAccessiblePlaces(database, userId, [input.placeId]);
  if (!place) throw new ApiError('NOT_FOUND', `Place ${input.placeId} does not exist`);
  return toCandidateFields({ name: place.name, confidence: 1, place });
}

/** Applies after a candidate has joined the results: one candidate per place, up to the limit. */
async function enforceResultRules(transaction: Database, key: CandidateKey): Promise<void> {
  await removeDuplicateCandidates(transaction, key);
  const rows = await listCandidateRows(transaction, key.jobId);
  if (rows.length > MAX_IMPORT_CANDIDATE_COUNT) {
    throw new ApiError('INVALID_REQUEST', `resultCount must be <= ${MAX_IMPORT_CANDIDATE_COUNT}`);
  }
}

/** Replaces the candidate, or appends it when `candidateId` is new. */
export async function saveCandidate(
  dependencies: Dependencies,
  reference: CandidateReference,
  input: CandidateInput,
): Promise<ImportJob> {
  const { database } = dependencies;
  const job = await getImportJobRow(database, reference);
  if (isImportActive(job)) {
    throw new ApiError('INVALID_REQUEST', `Import ${job.id} has the status ${job.status}`);
  }

  const key = { jobId: job.id, id: reference.candidateId };
  const fields = await resolveInput(database, job, input);
  await database.transaction().execute(async (transaction) => {
    await upsertCandidate(transaction, key, fields);
    await enforceResultRules(transaction, key);
  });
  return getImport(dependencies, job);
}

export async function setCandidateRemoved(
  dependencies: Dependencies,
  reference: CandidateReference,
  isRemoved: boolean,
): Promise<ImportJob> {
  const { database } = dependencies;
  const job = await getImportJobRow(database, reference);
  const key = { jobId: job.id, id: reference.candidateId };
  await database.transaction().execute(async (transaction) => {
    if (!(await updateCandidateRemoval(transaction, key, isRemoved))) {
      throw new ApiError('NOT_FOUND', `Candidate ${key.id} does not exist`);
    }
    if (!isRemoved) await enforceResultRules(transaction, key);
  });
  return getImport(dependencies, job);
}
