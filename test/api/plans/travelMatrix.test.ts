import { computeDurationMatrix, travelModeSchema } from '@wayfinch/common';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();
const user = await createUser(server);

const BAIXA = { lat: 38.7114, lng: -9.1368 };
const BELEM = { lat: 38.6916, lng: -9.216 };
const validBody = { points: [BAIXA, BELEM], travelMode: 'walk' };

describe('POST /travel-matrix', () => {
  it.each(travelModeSchema.options)(
    'returns the %s matrix that the app computes offline',
    async (travelMode) => {
      const response = await user.api.post('/travel-matrix').send({ ...validBody, travelMode });

      expect(response.body).toEqual({
        durationsS: computeDurationMatrix(validBody.points, travelMode),
      });
    },
  );

  it('accepts 25 stops plus the accommodation', async () => {
    const points = Array.from({ length: 26 }, () => BAIXA);

    const response = await user.api.post('/travel-matrix').send({ ...validBody, points });

    expect(response.status).toBe(200);
  });

  it.each([
    ['one point', { points: [BAIXA] }],
    ['27 points', { points: Array.from({ length: 27 }, () => BAIXA) }],
    ['latitude 91', { points: [BAIXA, { lat: 91, lng: 0 }] }],
    ['an unknown travelMode', { travelMode: 'fly' }],
  ])('rejects %s', async (_description, fields) => {
    const response = await user.api.post('/travel-matrix').send({ ...validBody, ...fields });

    expect(getErrorCode(response)).toBe('INVALID_REQUEST');
  });

  it('requires a session', async () => {
    const response = await supertest(server.url).post('/travel-matrix').send(validBody);

    expect(getErrorCode(response)).toBe('UNAUTHENTICATED');
  });
});
