import './index.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { v4 as createUuid } from 'uuid';

import appJson from '../../app.json';
import packageJson from '../../package.json';
import { createServices } from '../../src/application/createServices.js';
import { syncData } from '../../src/application/sync/syncData.js';
import { registerApp } from '../../src/registerApp.js';
import { connectToEmulators } from '../connectToEmulators.js';
import { createBrowserFiles } from '../fakes/files.js';
import { createFakeIdentityStorage } from '../fakes/identityStorage.js';
import { createFakeNativeAdapters } from '../fakes/nativeAdapters.js';
import { navigateToRoute } from '../navigateToRoute.js';
import { createPreviewClock } from './clock.js';
import { createPreviewConnectivity } from './connectivity.js';

const storage = AsyncStorage;
const crashReporter = { reportError: error => window.reportError(error) };
const { api, auth } = connectToEmulators({
  persistence: browserLocalPersistence,
  crashReporter,
  identityStorage: createFakeIdentityStorage(storage),
  storage,
});

const services = createServices({
  ...createFakeNativeAdapters(storage),
  api,
  appVersion: packageJson.version,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  clock: createPreviewClock(),
  connectivity: createPreviewConnectivity(),
  crashReporter,
  createId: () => createUuid(),
  files: createBrowserFiles(),
  privacyPolicyUrl: 'https://example.com/privacy',
  storage,
});

// For dev/driver/ and for the browser's console.
window.certleaf = {
  services,
  getIdToken: auth.getIdToken,
  navigateToRoute,
  syncNow: () => syncData(services),
};

registerApp(services);
AppRegistry.runApplication(appJson.name, {
  rootTag: document.getElementById('root'),
});
