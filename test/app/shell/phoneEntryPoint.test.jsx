// Mounts index.js with the real adapters in native/. Only the native libraries are replaced.
import 'react-native-gesture-handler/jestSetup';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { triggerPattern } from 'react-native-haptic-feedback';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { platform } from '../../../native/platform.js';
import { storeSession } from '../../stand-in/device.js';
import { createStandInNetwork } from '../../stand-in/network.js';
import { createStandIn } from '../../stand-in/standIn.js';
import { pressButton } from '../support/interactions.js';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => require('../../stand-in/device.js').createMemoryStorage(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ triggerPattern: jest.fn() }));
jest.mock('react-native-keychain', () => {
  let entry = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (username, password) => (entry = { username, password }),
    resetGenericPassword: async () => (entry = false),
  };
});
jest.mock('react-native-passkey', () => ({ Passkey: { isSupported: () => true } }));
jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => ({ stop: onStop => onStop(), play() {} })),
    { setCategory() {} },
  ),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraPermission: () => ({ hasPermission: true }),
  useOrientation: () => 'up',
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(() => ({ currentResolution: { width: 1280, height: 720 } })),
}));

let RootComponent;
let standIn;

function showBarcodeToCamera(rawValue) {
  const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;
  const boundingBox = { left: 540, top: 260, right: 740, bottom: 460 };
  const barcodes = [{ format: 'qr-code', rawValue, boundingBox }];
  // A code counts once two frames agree.
  return act(async () => {
    onBarcodeScanned(barcodes);
    onBarcodeScanned(barcodes);
  });
}

beforeAll(async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../../index.js');
  const getRootComponent = new Map(registerComponent.mock.calls).get('Shelfhand');
  RootComponent = getRootComponent();
});

beforeEach(() => {
  triggerPattern.mockClear();
  standIn = createStandIn();
  const { httpAdapter, openSocket } = createStandInNetwork(standIn);
  Object.assign(platform.network, { httpAdapter, openSocket });
  platform.storage.state.records.clear();
});

test("the first run reads the server's address with the camera", async () => {
  await renderAsync(<RootComponent />);
  await pressButton('Scan the QR code');
  await showBarcodeToCamera(`${standIn.serverUrl}/app/`);
  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an operator restored from the keychain gets a verdict and a vibration for a scan', async () => {
  const item = standIn.addItem({ sku: 'MUG-BL-350', name: 'Stoneware mug' });
  const task = standIn.addTask({ type: 'receive', lines: [{ item, qty: 2 }] });
  await storeSession(platform, standIn.createSession(), { serverUrl: standIn.serverUrl });
  await renderAsync(<RootComponent />);
  await pressButton(new RegExp(task.ref));
  await pressButton(/^Start/);
  await showBarcodeToCamera(item.barcode);
  expect(screen.getByTestId('verdict')).toHaveTextContent(/Stoneware mug/);
  expect(triggerPattern).toHaveBeenCalledTimes(1);
});
