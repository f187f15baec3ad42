import { act, render } from '@testing-library/react-native';
import type { AppAdapters } from '@wayfinch/mobile/src/adapters/appAdapters';
import { App } from '@wayfinch/mobile/src/App';
import { createAppRuntime, type AppRuntime } from '@wayfinch/mobile/src/runtime/createAppRuntime';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../../inMemoryServer/createInMemoryServer.ts';
import { IN_MEMORY_SIGN_IN_CODE } from '../../inMemoryServer/user.routes.ts';
import { createTestAdapters } from './createTestAdapters';

interface RenderAppOptions {
  server?: InMemoryServer;
  /** Pass the `adapters` of an earlier render to simulate a restart. */
  adapters?: Partial<AppAdapters>;
  isSignedIn?: boolean;
}

const runtimes: AppRuntime[] = [];

// Ending the session stops the timers and subscriptions of every store.
afterEach(() => {
  for (const runtime of runtimes.splice(0)) runtime.sessionStore.setState({ session: null });
});

/** Renders the whole app against the in-memory server. */
export async function renderApp({
  server = createInMemoryServer({ displayName: 'Ana', hasAiConsent: true }),
  adapters: adapterOverrides,
  isSignedIn = true,
}: RenderAppOptions = {}) {
  const adapters = { ...createTestAdapters(server), ...adapterOverrides };
  const runtime = createAppRuntime(adapters);
  runtimes.push(runtime);
  await runtime.sessionRestored;

  const { session, signIn } = runtime.sessionStore.getState();
  if (isSignedIn && !session)
    await signIn({ email: server.account.user.email, code: IN_MEMORY_SIGN_IN_CODE });
  render(<App runtime={runtime} />);

  function setIsOnline(isOnline: boolean): void {
    server.network.isReachable = isOnline;
    act(() => runtime.networkStore.setState({ isOnline }));
  }

  return { server, adapters, runtime, setIsOnline };
}
