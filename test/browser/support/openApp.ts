import type { Page } from '@playwright/test';
import { userSchema, type Coordinates } from '@wayfinch/common';
import type { TestApi } from '../../support/createTestServer.ts';
import type { TestUser } from '../../support/createUser.ts';

const LISBON_BAIXA: Coordinates = { lat: 38.7114, lng: -9.1368 };

interface OpenAppOptions {
  /** Starts signed in as this user. Without it, the app starts as a new install. */
  user?: TestUser;
  /** The simulated position of a signed-in user. */
  location?: Coordinates | 'denied';
}

async function createStorageRows(
  user: TestUser,
  location: Coordinates | 'denied',
): Promise<Record<string, string>> {
  const profile = userSchema.parse((await user.api.get('/me')).body);
  const permission = location === 'denied' ? 'blocked' : 'granted';
  const simulatedLocation = {
    permissions: { foreground: permission, background: permission, isPrecise: true },
    coordinates: location === 'denied' ? LISBON_BAIXA : location,
  };
  return {
    'preview:token': user.token,
    'preview:location': JSON.stringify({ state: simulatedLocation, version: 0 }),
    'wayfinch:v1:device:profile': JSON.stringify({ user: profile, unsyncedChanges: {} }),
  };
}

export async function openApp(
  page: Page,
  server: TestApi,
  { user, location = LISBON_BAIXA }: OpenAppOptions = {},
): Promise<void> {
  if (user) {
    await page.addInitScript(
      (rows) => {
        // The script also runs after a reload, which must keep what the app has stored.
        if (localStorage.length === 0) Object.assign(localStorage, rows);
      },
      await createStorageRows(user, location),
    );
  }
  // Keeps a running Metro from reloading the page when a file changes.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  await page.goto(`${process.env.PREVIEW_URL}/?api=${server.url}`);
}
