// The app shows local dates; tests expect the same ones on every machine.
process.env.TZ = 'UTC';

// Packages that are published only as ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin/.*',
  '@?firebase.*',
  '@react-native.*',
  '@react-navigation/.*',
  '@sentry/react-native',
  'expo.*',
  'p-limit',
  'p-timeout',
  'react-native',
  'react-native-background-fetch',
  'react-native-confirmation-code-field',
  'react-native-gesture-handler/(src|lib/commonjs/specs)',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-safe-area-context/jest',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['__tests__/app', 'dev/fakes', 'functions/domain', 'src'],
  testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/app/support/setup.js'],
  transform: {
    // Like Metro, this compiles only the syntax that Hermes lacks.
    '\\.(m?js|tsx?)$': ['babel-jest', { caller: { engine: 'hermes' } }],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // The first render of a file transforms React Native's lazily loaded modules.
  testTimeout: 300_000,
};
