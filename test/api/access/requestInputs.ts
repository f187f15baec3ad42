import { randomUUID } from 'node:crypto';
import { SAMPLE_POSTS } from '@wayfinch/dev-api/src/sampleLinks/samplePosts.ts';
import { createEmailAddress } from '../../support/createUser.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';
import { createCustomPlace, createNewStop } from '../../support/planRequests.ts';
import type { Fixture } from './fixtures.ts';

/** Belém Tower. */
export const CATALOG_PLACE_ID = createNewStop().placeId;
export const POSITION = { lat: 38.6916, lng: -9.216 };

export function createEmailBody() {
  return { email: createEmailAddress() };
}

export function createPlanBody({ id = randomUUID() }: Fixture) {
  const pin = createCustomPlace(POSITION);
  const stops = [createNewStop({ placeId: pin.id, dayNumber: 1, note: 'Ring twice' })];
  return { id, title: 'Lisbon', startDate: '2027-06-01', stops, customPlaces: [pin] };
}

export function createPlanChangesBody() {
  const dates = { startDate: '2027-06-01', endDate: '2027-06-02' };
  return { version: 1, title: 'Porto', ...dates, dayStartTimes: { 1: '10:00' } };
}

export function createEditBody({ stopId }: Fixture) {
  const routeResult = {
    dayNumber: 1,
    orderedStopIds: [stopId],
    distanceM: 0,
    durationS: 0,
    polyline: '',
    computedAt: TEST_START_TIME,
  };
  return { version: 1, edit: { type: 'acceptRoute', routeResult } };
}

export function createMessageBody() {
  return { id: randomUUID(), text: 'A trip', location: POSITION, today: '2027-05-10' };
}

export function createInterestsBody() {
  const trip = { destinationId: 'sintra', startDate: '2027-06-01', dayCount: 1 };
  return { id: randomUUID(), ...trip, interests: ['museums'], pace: 'relaxed' };
}

export function createImportBody({ id = randomUUID() }: Fixture) {
  return { id, url: SAMPLE_POSTS.blocked.url };
}

export function createVisitBody({ id: placeId = CATALOG_PLACE_ID }: Fixture) {
  const samples = ['2027-05-10T08:59:30Z', TEST_START_TIME].map((recordedAt) => ({
    ...POSITION,
    accuracyM: 10,
    isMocked: false,
    recordedAt,
  }));
  return { id: randomUUID(), placeId, samples, alertRadiusM: 120 };
}

export function createRoutePostBody({ id: planId }: Fixture) {
  return { id: randomUUID(), type: 'route', city: 'Lisbon', text: 'A walk', title: 'Day', planId };
}

export function createPageQuery() {
  return { limit: 10, cursor: `${Date.parse(TEST_START_TIME)}_${randomUUID()}` };
}

export function createLeaderboardQuery() {
  return { scope: 'global', period: 'all', limit: 10, cursor: `10_50_${createPageQuery().cursor}` };
}

export function createNewId() {
  return { id: randomUUID() };
}
