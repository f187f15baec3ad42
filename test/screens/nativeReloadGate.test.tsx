import { act, render, screen } from '@testing-library/react-native';
import { createReloadGate } from '@wayfinch/mobile/src/native/createReloadGate';
import { reloadAppAsync } from 'expo';
import { AppState, Platform, Text } from 'react-native';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(() => Promise.resolve()) }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
});

function createRootElement() {
  const ReloadGate = createReloadGate();
  return (
    <ReloadGate logError={jest.fn()}>
      <Text>App</Text>
    </ReloadGate>
  );
}

function renderInSecondActivity(): void {
  const rootElement = createRootElement();
  render(rootElement).unmount();
  render(rootElement);
}

it('shows the app in the first activity', () => {
  render(createRootElement());

  expect(screen.getByText('App')).toBeOnTheScreen();
});

describe('in a second activity', () => {
  it('reloads the app', () => {
    renderInSecondActivity();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('mounts no screen before the reload', () => {
    renderInSecondActivity();

    expect(screen.queryByText('App')).toBeNull();
  });

  it.each([
    { nextAppState: 'background', expectedCount: 0 },
    { nextAppState: 'active', expectedCount: 1 },
  ] as const)(
    'reloads $expectedCount times when a paused activity becomes $nextAppState',
    ({ nextAppState, expectedCount }) => {
      AppState.currentState = 'background';
      renderInSecondActivity();

      act(() => jest.mocked(AppState).addEventListener.mock.lastCall?.[1](nextAppState));

      expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('shows the app when the reload fails', async () => {
    jest.mocked(reloadAppAsync).mockRejectedValueOnce(new Error('No current activity'));

    renderInSecondActivity();

    expect(await screen.findByText('App')).toBeOnTheScreen();
  });
});

it('does not reload on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  renderInSecondActivity();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
