import { act, renderAsync } from '@testing-library/react-native';
import type { AppAdapters } from '@wayfinch/mobile/src/adapters/appAdapters';
import { App } from '@wayfinch/mobile/src/App';
import type { TabParamList } from '@wayfinch/mobile/src/navigation/routes';
import { createAppRuntime } from '@wayfinch/mobile/src/runtime/createAppRuntime';
import type { InMemoryServer } from '../../inMemoryServer/createInMemoryServer.ts';
import { IN_MEMORY_SIGN_IN_CODE } from '../../inMemoryServer/user.routes.ts';
import { createTestAdapters } from './createTestAdapters';
import { InitialRoutesContext, type InitialRoutes } from './initialRoutes';
import { createServer } from './serverSetup';

jest.mock('@react-navigation/native', () =>
  jest
    .requireActual<{ createNavigationMock: () => object }>('./initialRoutes')
    .createNavigationMock(),
);

export interface RenderAppOptions {
  server?: InMemoryServer;
  /** Pass the `adapters` of an earlier render to simulate a restart. */
  adapters?: Partial<AppAdapters>;
  isSignedIn?: boolean;
  /** The initial stack, bottom first. Every mounted screen adds to the duration of a test. */
  routes?: InitialRoutes;
}

export function createTabRoute(tabName: keyof TabParamList) {
  return { name: 'Tabs', state: { routes: [{ name: tabName }] } };
}

/** Renders the whole app against the in-memory server. */
export async function renderApp({
  server = createServer(),
  adapters: adapterOverrides,
  isSignedIn = true,
  routes,
}: RenderAppOptions = {}) {
  const adapters = { ...createTestAdapters(server), ...adapterOverrides };
  const runtime = createAppRuntime(adapters);
  await runtime.sessionRestored;

  const { session, signIn } = runtime.sessionStore.getState();
  if (isSignedIn && !session)
    await signIn({ email: server.account.user.email, code: IN_MEMORY_SIGN_IN_CODE });
  await renderAsync(
    <InitialRoutesContext value={routes}>
      <App runtime={runtime} />
    </InitialRoutesContext>,
  );

  function setIsOnline(isOnline: boolean): void {
    server.network.isReachable = isOnline;
    act(() => runtime.networkStore.setState({ isOnline }));
  }

  return { server, adapters, runtime, setIsOnline };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export function openSettings(server: InMemoryServer): Promise<RenderedApp> {
  return renderApp({ server, routes: [{ name: 'Settings' }] });
}
