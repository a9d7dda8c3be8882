// Libraries that publish ES modules, Flow or JSX, which Jest has to transform.
const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

export default {
  preset: '@react-native/jest-preset',
  rootDir: '..',
  testMatch: ['<rootDir>/test/app/**/*.test.{js,jsx}'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  testTimeout: 60_000,
};
