import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { secureTokenStorage } from '@wayfinch/mobile/src/native/secureTokenStorage';
import { createSessionStorage } from '@wayfinch/mobile/src/services/sessionStorage';
import * as taskNames from '@wayfinch/mobile/src/tasks/taskNames';
import axios from 'axios';
import { getItemAsync } from 'expo-secure-store';
import { isTaskDefined } from 'expo-task-manager';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { Socket } from 'socket.io-client';
import { createInMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);
// On Android, importing the picker requires its native modules.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getBackgroundPermissionsAsync: () => Promise.resolve({ status: 'denied' }),
  getForegroundPermissionsAsync: () => Promise.resolve({ status: 'denied' }),
}));
jest.mock('expo-secure-store');
jest.mock('react-native-maps', () => jest.requireActual<object>('./support/reactNativeMapsMock'));

const { account, httpClient } = createInMemoryServer({ displayName: 'Ana' });
const createHttpClient = jest.spyOn(axios, 'create').mockReturnValue(httpClient);
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

beforeAll(async () => {
  account.token = 'stored-token';
  const sessionStorage = createSessionStorage(AsyncStorage, secureTokenStorage);
  await sessionStorage.writeProfile({ user: account.user, unsyncedChanges: {} });
  jest.mocked(getItemAsync).mockResolvedValue(account.token);
  jest.spyOn(Socket.prototype, 'connect').mockReturnThis();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.wayfinch.example/';

  jest.requireActual('@wayfinch/mobile/index');
});

function renderRootComponent(): void {
  const [, getRootComponent] = registerComponent.mock.lastCall ?? [];
  if (!getRootComponent) throw new Error('The entry registered no root component');
  render(createElement(getRootComponent()));
}

it('uses EXPO_PUBLIC_API_URL as the base URL', () => {
  expect(createHttpClient).toHaveBeenCalledWith({ baseURL: 'https://api.wayfinch.example' });
});

it.each(Object.values(taskNames))('defines the task %s before any component mounts', (taskName) => {
  expect(isTaskDefined(taskName)).toBe(true);
});

it('registers one handler for background notification events', () => {
  expect(onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('opens a stored session on the native map', async () => {
  renderRootComponent();

  fireEvent(await screen.findByLabelText('Map of places'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });

  expect(await screen.findByTestId('MapView')).toHaveProp('provider', 'google');
});
