import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Test events do no hit testing, so the guard would only add a timer that fires outside act().
jest.mock('../../../src/components/DoubleTapGuard.jsx', () => ({ DoubleTapGuard: () => null }));

// The first render of a screen also loads its modules, which is slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
