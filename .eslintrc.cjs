/** Builds an override that rejects imports of `directories` from `files`. */
function forbidImports(files, directories) {
  const group = directories.map(directory => `**/../${directory}/**`);
  const message = 'Imports run one way: entry points, then src or server, then domain.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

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
      files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.js', '*.cjs'],
      env: { node: true },
    },
    { files: ['web/**', 'dev/**', 'test/e2e/**', 'bench/**'], env: { browser: true } },
    { files: ['test/**'], excludedFiles: ['test/e2e/**'], env: { jest: true } },
    forbidImports(['domain/**'], ['src', 'server', 'web', 'native', 'dev', 'test']),
    forbidImports(['server/**'], ['src', 'web', 'native', 'dev', 'test']),
    forbidImports(['src/**'], ['server', 'web', 'native', 'dev', 'test']),
    forbidImports(['web/**', 'native/**'], ['server', 'dev', 'test']),
  ],
};
