/** Builds an override that rejects imports of `directories` from `files`. */
function forbidImports(files, directories) {
  const group = directories.map(directory => `**/../${directory}/**`);
  const message = 'Imports run one way: entry points, then src or server, then domain.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const HERMES_MESSAGE = 'Missing or incomplete in Hermes or React Native, so it fails on a phone.';
const restrictMembers = (object, properties) =>
  properties.map(property => ({ ...(object && { object }), property, message: HERMES_MESSAGE }));

// Chromium and Node have all of these, so no test would notice them.
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'FinalizationRegistry',
      'TextDecoder',
      'URL',
      'crypto',
      'document',
      'localStorage',
      'navigator',
      'process',
      'structuredClone',
      'window',
    ].map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...restrictMembers(null, [
      'toSorted',
      'groupBy',
      'fromAsync',
      'withResolvers',
      'formatToParts',
      'formatRange',
    ]),
    ...restrictMembers(null, [
      'isWellFormed',
      'toWellFormed',
      'difference',
      'isSubsetOf',
      'isSupersetOf',
      'isDisjointFrom',
    ]),
    ...restrictMembers('AbortSignal', ['any', 'timeout']),
    ...restrictMembers('Intl', [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
    ]),
    ...restrictMembers('Intl', ['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']),
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'dist/', 'coverage/', 'test-results/'],
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.cjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**', 'scripts/**', '*.config.js', '*.cjs'],
      env: { node: true },
    },
    { files: ['web/**', 'dev/**', 'test/e2e/**', 'bench/**'], env: { browser: true } },
    { files: ['test/**'], excludedFiles: ['test/e2e/**'], env: { jest: true } },
    { files: ['index.js', 'domain/**', 'native/**', 'src/**'], rules: hermesRules },
    forbidImports(['domain/**'], ['src', 'server', 'web', 'native', 'dev', 'test']),
    forbidImports(['server/**'], ['src', 'web', 'native', 'dev', 'test']),
    forbidImports(['src/**'], ['server', 'web', 'native', 'dev', 'test']),
    forbidImports(['web/**', 'native/**'], ['server', 'dev', 'test']),
  ],
};
