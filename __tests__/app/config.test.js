import { getConfig } from '../../src/config.js';

const REQUIRED_VALUES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example.com',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

beforeEach(() => {
  Object.assign(process.env, REQUIRED_VALUES, { EXPO_PUBLIC_SENTRY_DSN: '' });
});

test('getConfig returns the configured values', () => {
  expect(getConfig()).toEqual({
    firebase: { apiKey: 'api-key', projectId: 'project-id' },
    functionsUrl: 'https://functions.example.com',
    privacyPolicyUrl: 'https://example.com/privacy',
    sentryDsn: null,
  });
});

test.each(Object.keys(REQUIRED_VALUES))(
  'getConfig names a missing %s',
  variableName => {
    delete process.env[variableName];

    expect(getConfig).toThrow(`${variableName} is not set`);
  },
);

test('getConfig rejects a cleartext functions URL', () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_URL = 'http://functions.example.com';

  expect(getConfig).toThrow('EXPO_PUBLIC_FUNCTIONS_URL must be an https URL');
});

test('getConfig removes a trailing slash from the functions URL', () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_URL = 'https://functions.example.com/';

  expect(getConfig().functionsUrl).toBe('https://functions.example.com');
});
