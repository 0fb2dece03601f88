const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Only dev/, __tests__/ and benchmarks/ import from dev/.',
};
const ADAPTER_IMPORTS = {
  group: ['**/adapters/**'],
  message: 'Only an entry point imports adapters; take them as a parameter.',
};
const APPLICATION_IMPORTS = {
  group: ['**/application/**', 'node:*'],
  message: 'domain/ is pure and is bundled into the app.',
};
const UI_IMPORTS = {
  group: [
    'react',
    'recoil',
    '**/components/**',
    '**/hooks/**',
    '**/screens/**',
    '**/state/**',
  ],
  message: 'domain/ and application/ also run in headless tasks.',
};
const IO_IMPORTS = {
  group: [
    '*react-native*',
    '@react-navigation/*',
    'axios',
    '/expo*',
    '/firebase*',
    'nodemailer',
    'node:*',
    '!node:crypto',
  ],
  message: 'Native modules and I/O belong in adapters/.',
};

// Jest and the preview run on V8, so only this rule catches them before a phone does.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map(entry => ({ ...entry, message: 'Hermes does not implement it.' }));

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['/android/', '/build/', '/ios/', '!.*.cjs'],
  env: { es2024: true },
  parserOptions: { ecmaVersion: 'latest' },
  rules: {
    curly: 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    restrictImports(['./index.js', 'src/**', 'functions/**'], [DEV_IMPORTS]),
    {
      ...restrictImports(['src/**'], [DEV_IMPORTS, ADAPTER_IMPORTS]),
      excludedFiles: ['src/adapters/**'],
    },
    restrictImports(
      ['{src,functions}/application/**'],
      [DEV_IMPORTS, ADAPTER_IMPORTS, UI_IMPORTS, IO_IMPORTS],
    ),
    restrictImports(
      ['{src,functions}/domain/**'],
      [
        DEV_IMPORTS,
        ADAPTER_IMPORTS,
        APPLICATION_IMPORTS,
        UI_IMPORTS,
        IO_IMPORTS,
      ],
    ),
    {
      files: ['./index.js', 'src/**', 'functions/domain/**'],
      rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
    },
    {
      files: ['*.cjs', '{__tests__,benchmarks,dev,functions,scripts}/**'],
      env: { node: true },
    },
    {
      files: ['dev/{driver,preview,screenshots}/**', '__tests__/e2e/**'],
      env: { browser: true },
    },
  ],
};
