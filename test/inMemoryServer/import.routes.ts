import { randomUUID } from 'node:crypto';
import {
  ApiError,
  candidateChangesSchema,
  candidateInputSchema,
  getPostLink,
  newLinkImportSchema,
  parseRequest,
  toCustomPlace,
  type CandidateInput,
  type ImportCandidate,
  type ImportJob,
  type Place,
} from '@wayfinch/common';
import { TEST_START_TIME } from '../support/fakeClock.ts';
import type { InMemoryRoutes } from './inMemoryRouter.ts';

export function createCandidate(place: Place, confidence = 1): ImportCandidate {
  const { id: placeId, name, lat, lng } = place;
  return { id: randomUUID(), name, confidence, placeId, lat, lng, place };
}

/** A job stays queued until the test changes it in `jobs`. */
export function createImportRoutes(jobs: ImportJob[], places: Place[]): InMemoryRoutes {
  const removedCandidateIds = new Set<string>();

  function getJob(id: string): ImportJob {
    const job = jobs.find((storedJob) => storedJob.id === id);
    if (!job) throw new ApiError('NOT_FOUND', `Import ${id} does not exist`);
    return job;
  }

  function toResponse(job: ImportJob): ImportJob {
    const results = job.results.filter(({ id }) => !removedCandidateIds.has(id));
    return { ...job, results, resultCount: results.length };
  }

  function createJob(id: string, sourceText: string | null): ImportJob {
    const link = sourceText === null ? null : getPostLink(sourceText);
    jobs.unshift({
      id,
      sourceText,
      sourceType: link ? 'link' : 'image',
      sourceUrl: link?.url ?? null,
      platform: link?.platform ?? null,
      title: null,
      status: 'queued',
      stage: null,
      error: null,
      texts: [],
      area: null,
      results: [],
      resultCount: 0,
      createdAt: TEST_START_TIME,
    });
    return getJob(id);
  }

  function resolveInput(input: CandidateInput): Place {
    if ('customPlace' in input) return toCustomPlace(input.customPlace);
    const place = places.find(({ id, name }) =>
      'name' in input ? name === input.name : id === input.placeId,
    );
    if (!place) throw new ApiError('NOT_FOUND', 'input matches no place fixture');
    return place;
  }

  return {
    'GET /imports': () => ({ items: jobs.map(toResponse), nextCursor: null }),
    'POST /imports': ({ body }) => {
      const { id, url } = parseRequest(newLinkImportSchema, body);
      return createJob(id, url);
    },
    'PUT /imports/:id/image': ({ id }) => createJob(id, null),
    'GET /imports/:id': ({ id }) => toResponse(getJob(id)),
    'DELETE /imports/:id': ({ id }) => void jobs.splice(jobs.indexOf(getJob(id)), 1),
    'PUT /imports/:id/candidates/:id': ({ id, childId, body }) => {
      const job = getJob(id);
      const place = resolveInput(parseRequest(candidateInputSchema, body));
      const otherResults = job.results.filter((candidate) => candidate.id !== childId);
      job.results = [...otherResults, { ...createCandidate(place), id: childId }];
      return toResponse(job);
    },
    'PATCH /imports/:id/candidates/:id': ({ id, childId, body }) => {
      if (parseRequest(candidateChangesSchema, body).isRemoved) removedCandidateIds.add(childId);
      else removedCandidateIds.delete(childId);
      return toResponse(getJob(id));
    },
  };
}
