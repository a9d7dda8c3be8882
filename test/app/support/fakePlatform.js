import { act } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createDeviceAdapters } from '../../stand-in/device.js';
import { createStandIn } from '../../stand-in/standIn.js';

/** Returns an invisible component, and a function that gives the props of its mounted instance. */
function createPropsProbe(name) {
  let mountedProps = null;
  function Probe(props) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return null;
  }
  function getProps() {
    if (!mountedProps) {
      throw new Error(`No ${name} is mounted.`);
    }
    return mountedProps;
  }
  return [Probe, getProps];
}

/** In-memory device adapters whose network leads to `standIn`, with controls for the test. */
export function createFakePlatform({ standIn = createStandIn(), ...overrides } = {}) {
  const [Camera, getCameraProps] = createPropsProbe('Camera');
  const [KeyboardScanner, getScannerProps] = createPropsProbe('KeyboardScanner');
  const platform = {
    ...createDeviceAdapters(standIn),
    browser: null,
    Camera,
    KeyboardScanner,
    haptics: { vibrate: jest.fn() },
    sound: { play: jest.fn() },
    passkeys: { isSupported: () => false, create: jest.fn(), get: jest.fn() },
    files: {
      pickSpreadsheet: jest.fn(async () => null),
      getDownloadConfig: () => ({}),
      saveDownload: jest.fn(async () => true),
      viewDownload: jest.fn(async () => true),
    },

    standIn,
    getCameraProps,
    scanCode: code =>
      act(() => {
        getScannerProps().onCode(code);
      }),
    setOnline: isOnline => act(() => platform.network.setOnline(isOnline)),
    ...overrides,
  };
  return platform;
}
