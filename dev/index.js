// The entry point of debug builds: the emulators and a fake store on a real phone.
import { getReactNativePersistence } from 'firebase/auth';

import { createPhoneAdapters } from '../src/adapters/phoneAdapters.js';
import { createServices } from '../src/application/createServices.js';
import { registerApp } from '../src/registerApp.js';
import { connectToEmulators } from './connectToEmulators.js';
import { createFakeBilling } from './fakes/billing.js';

const phoneAdapters = createPhoneAdapters();
const { identityStorage, storage } = phoneAdapters;
const crashReporter = { reportError: console.error };

const { api } = connectToEmulators({
  // The default, loopback, works in the iOS simulator and through adb reverse.
  host: process.env.EXPO_PUBLIC_DEV_HOST,
  persistence: getReactNativePersistence(storage),
  crashReporter,
  identityStorage,
  storage,
});

registerApp(
  createServices({
    ...phoneAdapters,
    api,
    billing: createFakeBilling(storage),
    crashReporter,
    privacyPolicyUrl: 'https://example.com/privacy',
  }),
);
