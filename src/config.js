function requireValue(variableName, value) {
  if (!value) {
    throw new Error(
      `${variableName} is not set. Define it in .env or in the environment; see .env.example.`,
    );
  }
  return value;
}

function requireHttpsUrl(variableName, value) {
  if (!requireValue(variableName, value).startsWith('https://')) {
    throw new Error(`${variableName} must be an https URL, got "${value}".`);
  }
  return value;
}

/**
 * Returns the production configuration, or throws an error that names the missing variable.
 * The bundler inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
 */
export function getConfig() {
  return {
    firebase: {
      apiKey: requireValue(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireValue(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
    },
    functionsUrl: requireHttpsUrl(
      'EXPO_PUBLIC_FUNCTIONS_URL',
      process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    ).replace(/\/$/, ''),
    privacyPolicyUrl: requireHttpsUrl(
      'EXPO_PUBLIC_PRIVACY_POLICY_URL',
      process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    ),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || null,
  };
}
