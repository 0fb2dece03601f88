const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getConfig } = require('./src/config.js');

// Gradle, Xcode and `npm run bundle` all make their release bundle through this file,
// so a missing configuration value fails the build instead of the first launch.
if (process.env.NODE_ENV === 'production') {
  getConfig();
}

module.exports = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  injectReleaseForWeb: false,
});
