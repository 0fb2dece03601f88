const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getConfig } = require('./src/config.js');

const metroConfig = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  injectReleaseForWeb: false,
});

// Gradle, Xcode and `npm run bundle` all make their release bundle through this file,
// so a missing configuration value fails the build instead of the first launch.
if (process.env.NODE_ENV === 'production') {
  // Metro's cache key omits inlined variables; without this, a bundle keeps the previous values.
  metroConfig.cacheVersion += JSON.stringify(getConfig());
}

module.exports = metroConfig;
