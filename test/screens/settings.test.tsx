import { act, screen, waitFor } from '@testing-library/react-native';
import type { User } from '@wayfinch/common';
import { createUserStorage } from '@wayfinch/mobile/src/services/scopedStorage';
import { createServer, failRoute, SERVER_ERROR_TEXT } from './support/serverSetup';
import { pressLabel, pressText, typeText } from './support/userActions';
import { openSettings } from './support/renderApp';

async function renderSettings(userFields: Partial<User> = {}) {
  const server = createServer(userFields);
  const app = await openSettings(server);
  return { ...app, user: server.account.user };
}

describe('Settings', () => {
  it.each([
    { row: 'Units', option: 'Imperial', expected: { units: 'imperial' } },
    { row: 'Language', option: 'Português', expected: { language: 'pt' } },
  ])('stores $option as $row', async ({ row, option, expected }) => {
    const { user } = await renderSettings();
    await pressText(row);

    await pressText(option);

    await waitFor(() => expect(user).toMatchObject(expected));
  });

  it('switches the language of the app while offline', async () => {
    const { runtime, setIsOnline } = await renderSettings();
    setIsOnline(false);
    await pressText('Language');

    await pressText('Español');

    await waitFor(() => expect(runtime.i18n.language).toBe('es'));
  });

  it.each([
    { label: 'AI features', expected: { hasAiConsent: false } },
    { label: 'Hide me from the global leaderboard', expected: { isHiddenFromLeaderboard: true } },
  ])('stores the switch "$label"', async ({ label, expected }) => {
    const { user } = await renderSettings({ hasAiConsent: true });

    await pressLabel(label);

    await waitFor(() => expect(user).toMatchObject(expected));
  });

  it('turns AI features on through the consent sheet', async () => {
    const { user } = await renderSettings({ hasAiConsent: false });
    await pressLabel('AI features');

    await pressLabel('Allow AI features');

    await waitFor(() => expect(screen.getByLabelText('AI features')).toBeChecked());
    expect(user.hasAiConsent).toBe(true);
  });

  it('opens the privacy policy in the language of the app', async () => {
    const { adapters } = await renderSettings();

    await pressText('Privacy policy');

    expect(adapters.openInAppBrowser).toHaveBeenCalledWith('http://localhost/privacy?language=en');
  });

  it('credits GeoNames with its licence', async () => {
    await renderSettings();

    await pressText('Data credits and licences');

    expect(await screen.findByRole('link', { name: /GeoNames/ })).toHaveTextContent(/CC BY 4\.0/);
  });
});

describe('Export my data', () => {
  it('passes the export to the share sheet as a JSON file', async () => {
    const { adapters, user } = await renderSettings();
    const shareJsonFile = jest.mocked(adapters.fileSharing.shareJsonFile);

    await pressText('Export my data');

    await waitFor(() => expect(shareJsonFile).toHaveBeenCalled());
    const [file] = shareJsonFile.mock.lastCall ?? [];
    expect(file?.fileName).toMatch(/^wayfinch-data-2027-05-\d\d\.json$/);
    expect(JSON.parse(file?.json ?? '')).toMatchObject({ profile: user });
  });

  it('shows a failure', async () => {
    const { server } = await renderSettings();
    failRoute(server, 'GET /me/export');

    await pressText('Export my data');

    expect(await screen.findByText(SERVER_ERROR_TEXT)).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  async function renderProfileForm(userFields: Partial<User> = {}) {
    const app = await renderSettings(userFields);
    await pressLabel('Edit profile');
    return app;
  }

  it('returns to Settings with the new name', async () => {
    await renderProfileForm();
    await typeText('Your name', ' Ana Sofia ');

    await pressLabel('Save');

    expect(await screen.findByText('Ana Sofia')).toBeOnTheScreen();
  });

  it('stores a cleared home city as null', async () => {
    const { user } = await renderProfileForm({ homeCity: 'Porto' });
    await typeText('Home city', ' ');

    await pressLabel('Save');

    await screen.findByLabelText('Edit profile');
    expect(user.homeCity).toBeNull();
  });

  it.each([
    { label: 'Your name', text: ' ', expectedError: 'Enter a name' },
    { label: 'Home city', text: 'a'.repeat(81), expectedError: 'Use up to 80 characters' },
  ])('refuses $label with "$expectedError"', async ({ label, text, expectedError }) => {
    await renderProfileForm();
    await typeText(label, text);

    await pressLabel('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the typed text after a failed save', async () => {
    const { server } = await renderProfileForm();
    failRoute(server, 'PATCH /me');
    await typeText('Home city', 'Porto');

    await pressLabel('Save');

    await screen.findByText(SERVER_ERROR_TEXT);
    expect(screen.getByLabelText('Home city')).toHaveDisplayValue('Porto');
  });

  it('asks before discarding typed text', async () => {
    await renderProfileForm();
    await typeText('Home city', 'Porto');

    await pressLabel('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('adds a photo', async () => {
    await renderProfileForm();

    await pressLabel('Add a photo');

    expect(await screen.findByText('Change photo')).toBeOnTheScreen();
  });

  it('removes the photo', async () => {
    await renderProfileForm({ avatarUrl: '/images/1' });
    await pressLabel('Change photo');

    await pressText('Remove photo');

    expect(await screen.findByText('Add a photo')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function renderSettingsWithStoredRow() {
    const app = await renderSettings();
    const userStorage = createUserStorage(app.adapters.storage, app.user.id);
    await userStorage.write('draft', 'Tickets at noon');
    return { ...app, userStorage };
  }

  async function confirmDeletion(): Promise<void> {
    await pressText('Delete account');
    await pressLabel('Delete my account');
    await pressLabel('Delete forever');
  }

  it('clears the phone', async () => {
    const { userStorage, adapters } = await renderSettingsWithStoredRow();

    await confirmDeletion();

    await screen.findByText('Your account was deleted.');
    expect(await userStorage.listKeys()).toEqual([]);
    expect(adapters.fileSharing.deleteSharedFiles).toHaveBeenCalled();
  });

  it('keeps the data on the phone when the request fails', async () => {
    const { server, userStorage } = await renderSettingsWithStoredRow();
    failRoute(server, 'DELETE /me');

    await confirmDeletion();

    await screen.findByText(SERVER_ERROR_TEXT);
    expect(await userStorage.listKeys()).toContain('draft');
  });

  it('clears a phone whose account was deleted elsewhere', async () => {
    const { server, runtime, userStorage } = await renderSettingsWithStoredRow();
    failRoute(server, 'GET /me', 'ACCOUNT_DELETED');

    await act(runtime.sessionStore.getState().syncUser);

    await waitFor(async () => expect(await userStorage.listKeys()).toEqual([]));
  });
});
