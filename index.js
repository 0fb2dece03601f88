import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { createApi } from './src/adapters/api.js';
import { createAuth } from './src/adapters/auth.js';
import { createBilling } from './src/adapters/billing.js';
import { createCrashReporter } from './src/adapters/crashReporter.js';
import { createPhoneAdapters } from './src/adapters/phoneAdapters.js';
import { createServices } from './src/application/createServices.js';
import { getConfig } from './src/config.js';
import { registerApp } from './src/registerApp.js';

const config = getConfig();
const crashReporter = createCrashReporter(config);
const phoneAdapters = createPhoneAdapters();
const { identityStorage, storage } = phoneAdapters;

const firebaseAuth = initializeAuth(initializeApp(config.firebase), {
  persistence: getReactNativePersistence(storage),
});
const api = createApi({
  auth: createAuth({ crashReporter, firebaseAuth, identityStorage, storage }),
  functionsUrl: config.functionsUrl,
});

registerApp(
  createServices({
    ...phoneAdapters,
    api,
    billing: createBilling(),
    crashReporter,
    privacyPolicyUrl: config.privacyPolicyUrl,
  }),
);
