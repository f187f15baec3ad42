import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { MAX_DISPLAY_NAME_LENGTH, SIGN_IN_RESEND_INTERVAL_S } from '@wayfinch/common';
import type { PermissionState } from '@wayfinch/mobile/src/adapters/locationSource';
import { createInMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import { IN_MEMORY_SIGN_IN_CODE } from '../inMemoryServer/user.routes.ts';
import { createFakeClock } from '../support/fakeClock.ts';
import { createFakeLocationSource } from './support/fakeLocationSource';
import { renderApp } from './support/renderApp';
import { failRoute } from './support/serverSetup';
import { pressLabel, typeText } from './support/userActions';

function findExploreTab() {
  return screen.findByLabelText('Explore');
}

async function openEmailScreen() {
  const clock = createFakeClock();
  const app = await renderApp({ isSignedIn: false, adapters: { clock } });
  await pressLabel('Skip');
  return { ...app, clock };
}

async function submitEmail(email = 'ana@example.com') {
  await typeText('Email', email);
  await pressLabel('Send code');
}

async function openCodeScreen() {
  const app = await openEmailScreen();
  await submitEmail();
  return { ...app, codeInput: await screen.findByLabelText('Six-digit code') };
}

describe('email', () => {
  it.each([
    [' ', 'Enter your email address'],
    ['ana@example', 'Enter an address like you@example.com'],
  ])('refuses "%s"', async (email, expectedMessage) => {
    await openEmailScreen();

    await submitEmail(email);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('sends the code on Retry after the API was unreachable', async () => {
    const { setIsOnline } = await openEmailScreen();
    setIsOnline(false);
    await submitEmail(' Ana@Example.com ');
    await screen.findByText(/We can't reach Wayfinch/);
    setIsOnline(true);

    await pressLabel('Retry');

    expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
  });

  it('opens the code screen when a code was just sent', async () => {
    const { server } = await openEmailScreen();
    failRoute(server, 'POST /auth/codes', 'SIGN_IN_CODE_ALREADY_SENT');

    await submitEmail();

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('code', () => {
  it('signs in as soon as the code is complete', async () => {
    const { codeInput } = await openCodeScreen();

    await fireEventAsync.changeText(codeInput, IN_MEMORY_SIGN_IN_CODE);

    expect(await findExploreTab()).toBeOnTheScreen();
  });

  it('shows "Wrong or expired code" for a refused code', async () => {
    const { codeInput } = await openCodeScreen();

    await fireEventAsync.changeText(codeInput, '000000');

    expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();
  });

  it('keeps the code for Retry while the API is unreachable', async () => {
    const { codeInput, setIsOnline } = await openCodeScreen();
    setIsOnline(false);
    await fireEventAsync.changeText(codeInput, IN_MEMORY_SIGN_IN_CODE);
    await screen.findByText(/We can't reach Wayfinch/);
    setIsOnline(true);

    await pressLabel('Retry');

    expect(await findExploreTab()).toBeOnTheScreen();
  });

  it('counts down to the next code', async () => {
    const { clock } = await openCodeScreen();

    clock.advanceTime(6000);

    expect(await screen.findByText('Send a new code in 0:24')).toBeOnTheScreen();
  });

  it('sends a new code after the countdown', async () => {
    const { clock } = await openCodeScreen();
    clock.advanceTime(SIGN_IN_RESEND_INTERVAL_S * 1000);

    await pressLabel('Send a new code');

    expect(await screen.findByText('We sent you a new code')).toBeOnTheScreen();
  });
});

describe('display name', () => {
  async function submitName(name: string) {
    const { server } = await renderApp({ server: createInMemoryServer() });
    await typeText('Your name', name);
    await pressLabel('Continue');
    return server;
  }

  it('stores the trimmed name', async () => {
    const server = await submitName('  Mina ');
    await findExploreTab();

    expect(server.account.user.displayName).toBe('Mina');
  });

  it.each([
    ['   ', 'Enter a name'],
    ['a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1), 'Use up to 40 characters'],
  ])('refuses "%s"', async (name, expectedMessage) => {
    await submitName(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('location prompts', () => {
  function openLocationPrompt(promptResult: PermissionState = 'granted') {
    return renderApp({
      adapters: { locationSource: createFakeLocationSource('undetermined', promptResult) },
    });
  }

  it('shows the disclosure before requesting background location', async () => {
    const { adapters } = await openLocationPrompt();

    await pressLabel('Use my location');
    await screen.findByText(/even when the app is closed/);

    expect(await adapters.locationSource.getPermissions()).toMatchObject({
      foreground: 'granted',
      background: 'undetermined',
    });
  });

  it('requests background location on a second tap', async () => {
    const { adapters } = await openLocationPrompt();
    await pressLabel('Use my location');

    await pressLabel('Turn on arrival guides');
    await findExploreTab();

    expect(await adapters.locationSource.getPermissions()).toMatchObject({ background: 'granted' });
  });

  it('skips the background prompt after a denial', async () => {
    await openLocationPrompt('denied');

    await pressLabel('Use my location');

    expect(await findExploreTab()).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('explains an expired session', async () => {
    const { server, runtime } = await renderApp();
    server.account.token = null;

    await act(runtime.sessionStore.getState().syncUser);

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });

  it('offers sign-in when the token stays unreadable', async () => {
    const { server, adapters } = await renderApp();
    await screen.unmountAsync();
    jest
      .spyOn(adapters.tokenStorage, 'readToken')
      .mockRejectedValue(new Error('Decryption failed'));
    await renderApp({ server, adapters, isSignedIn: false });

    await pressLabel('Sign in again');

    expect(await screen.findByText("What's your email?")).toBeOnTheScreen();
  });

  it('reads an unreadable token again on Retry', async () => {
    const { server, adapters } = await renderApp();
    await screen.unmountAsync();
    jest
      .spyOn(adapters.tokenStorage, 'readToken')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    await renderApp({ server, adapters, isSignedIn: false });

    await pressLabel('Retry');

    expect(await findExploreTab()).toBeOnTheScreen();
  });
});
