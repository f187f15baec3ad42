import { createDevConfig } from '@wayfinch/dev-api/src/devConfig.ts';
import { expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const URL_TEMPLATE = 'https://tiles.wayfinch.example/{z}/{x}/{y}.png';
const REQUIRED_ENVIRONMENT = { DATABASE_URL: 'postgres://localhost', SMTP_URL: 'smtp://localhost' };

const server = await setUpTestServer({
  environment: { TILE_URL_TEMPLATE: URL_TEMPLATE, TILE_ATTRIBUTION: '© Test tiles' },
});

it('returns the configured tile source', async () => {
  const user = await createUser(server);

  const response = await user.api.get('/tile-source').expect(200);

  expect(response.body).toEqual({
    tileSource: { urlTemplate: URL_TEMPLATE, attribution: '© Test tiles' },
  });
});

it('has no tile source without TILE_URL_TEMPLATE', () => {
  expect(createDevConfig(REQUIRED_ENVIRONMENT).tileSource).toBeNull();
});

it.each([
  ['tiles.example/{z}/{x}/{y}.png', 'must start with https://'],
  ['https://tiles.example/{z}/{x}.png', 'must contain {z}, {x} and {y}'],
  ['https://{s}.tiles.example/{z}/{x}/{y}.png', 'must contain no placeholder other than'],
])('refuses TILE_URL_TEMPLATE=%s', (template, expectedMessage) => {
  expect(() => createDevConfig({ ...REQUIRED_ENVIRONMENT, TILE_URL_TEMPLATE: template })).toThrow(
    `TILE_URL_TEMPLATE: ${expectedMessage}`,
  );
});
