import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen also loads its modules, which is slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
