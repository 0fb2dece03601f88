// Runs the release entry point. Only native code, sign-in and HTTP are replaced.
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import axios from 'axios';
import { AppRegistry, NativeModules } from 'react-native';

import appJson from '../../app.json';
import { createFakeConnectivity } from '../../dev/fakes/connectivity.js';
import { createFakeNotifications } from '../../dev/fakes/notifications.js';
import { createFakeBackend } from './support/fakeBackend.js';
import { buildCertificate, buildEvent } from './support/records.js';

const environment = parseEnv(readFileSync('.env.example', 'utf8'));
const certificate = buildCertificate({ host: 'shop.example.com' });
const backend = createFakeBackend({
  connectivity: createFakeConnectivity(),
  certificates: [certificate],
});
const mockNotifications = createFakeNotifications({
  permissionStatus: 'granted',
});
const mockSetKeychainItem = jest.fn();
const finishTask = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../dev/fakes/storage.js').createFakeStorage(),
);
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    listUnfinishedTransactions: async () => [],
    setItem: mockSetKeychainItem,
    storeSummary() {},
  }),
}));
jest.mock('firebase/app', () => ({ initializeApp() {} }));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence() {},
  initializeAuth: () => ({
    app: { options: { projectId: 'project' } },
    authStateReady() {},
    currentUser: {
      refreshToken: 'refresh-token',
      getIdToken: () => 'id-token',
    },
  }),
}));
jest.mock('../../src/adapters/notifications.js', () => ({
  createNotifications: () => mockNotifications,
}));

const UNUSED_NATIVE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@sentry/react-native',
  'expo-clipboard',
  'expo-document-picker',
  'expo-haptics',
  'expo-print',
  'react-native-pdf',
  'react-native-share',
];

async function handleHttpRequest({ url, data }) {
  const functionName = url.replace(
    `${environment.EXPO_PUBLIC_FUNCTIONS_URL}/`,
    '',
  );
  const result = await backend.callFunction(
    functionName,
    JSON.parse(data).data,
  );
  return { status: 200, data: { result } };
}

function runBackgroundFetch(taskId) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.calls.find(
    ([taskName]) => taskName === 'BackgroundFetch',
  );
  return getTask()({ taskId, timeout: false });
}

beforeAll(() => {
  Object.assign(process.env, environment);
  UNUSED_NATIVE_PACKAGES.forEach(name => jest.doMock(name, () => ({})));
  NativeModules.RNBackgroundFetch = {
    addListener() {},
    removeListeners() {},
    status: async () => 2,
    finish: finishTask,
  };
  axios.defaults.adapter = handleHttpRequest;
  jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../index.js');
});

test('the entry point registers the component that the native projects start', () => {
  expect(AppRegistry.getAppKeys()).toContain(appJson.name);
});

test('the headless task notifies a new alert before it finishes', async () => {
  await runBackgroundFetch('task-1');
  backend.records.events = [buildEvent(certificate)];
  finishTask.mockImplementation(() => [...mockNotifications.state.displayed]);

  await runBackgroundFetch('task-2');

  expect(finishTask).toHaveLastReturnedWith([
    expect.objectContaining({ title: 'shop.example.com' }),
  ]);
});

test('the refresh token of a signed-in user is saved in the keychain once', async () => {
  await runBackgroundFetch('task-3');

  expect(mockSetKeychainItem.mock.calls).toEqual([
    ['project', 'refresh-token'],
  ]);
});
