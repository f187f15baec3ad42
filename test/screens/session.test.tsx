import { act, screen, waitFor } from '@testing-library/react-native';
import { createUserStorage } from '@wayfinch/mobile/src/services/scopedStorage';
import { createTabRoute, renderApp } from './support/renderApp';

async function renderAppWithStoredRow() {
  const app = await renderApp({ routes: [createTabRoute('Plans')] });
  const userStorage = createUserStorage(app.adapters.storage, app.server.account.user.id);
  await userStorage.write('draft', 'Tickets at noon');
  return { ...app, userStorage };
}

it('clears the user storage at sign-out', async () => {
  const { runtime, userStorage } = await renderAppWithStoredRow();

  await act(() => runtime.sessionStore.getState().signOut());

  expect(await userStorage.listKeys()).toEqual([]);
});

it('logs no error when the account is deleted during a sync', async () => {
  const { runtime, server, adapters } = await renderApp({ routes: [createTabRoute('Plans')] });
  await screen.findByText('No plans yet');
  server.routes['GET /folders'] = async () => {
    await runtime.sessionStore.getState().clearUserData();
    return { items: [], nextCursor: null };
  };

  act(() => runtime.planStore.getState().planSync?.resumeSync());

  await screen.findByText('Skip');
  expect(adapters.logError).not.toHaveBeenCalled();
});

it('dismisses the toast at sign-out', async () => {
  const { runtime } = await renderApp({ routes: [createTabRoute('Plans')] });
  act(() => runtime.toastStore.getState().showToast({ message: 'Stop removed' }));
  await screen.findByText('Stop removed');

  await act(() => runtime.sessionStore.getState().signOut());

  expect(screen.queryByText('Stop removed')).toBeNull();
});

it('keeps the user storage when the session expires', async () => {
  const { runtime, server, userStorage } = await renderAppWithStoredRow();
  server.account.token = null;

  await act(() => runtime.sessionStore.getState().syncUser());

  expect(runtime.sessionStore.getState().isExpired).toBe(true);
  expect(await userStorage.listKeys()).toContain('draft');
});

it('sends a setting that was changed offline after reconnecting', async () => {
  const { runtime, server, setIsOnline } = await renderApp({ routes: [createTabRoute('Plans')] });
  const { changeSettings, syncUser } = runtime.sessionStore.getState();
  setIsOnline(false);
  act(() => changeSettings({ units: 'imperial' }));
  await act(syncUser);

  setIsOnline(true);

  await waitFor(() => expect(server.account.user.units).toBe('imperial'));
});
