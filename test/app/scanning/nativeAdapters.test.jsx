import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { Camera as VisionCamera, useCameraPermission } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { Camera } from '../../../native/Camera.jsx';
import { KeyboardScanner } from '../../../native/KeyboardScanner.jsx';

jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraPermission: jest.fn(),
  useOrientation: () => 'up',
}));

describe('Camera', () => {
  const onFrame = jest.fn();
  const onStatus = jest.fn();
  const getVisionCameraProps = () => VisionCamera.mock.lastCall[0];

  function renderCamera(permission = { hasPermission: true }) {
    useCameraPermission.mockReturnValue(permission);
    useBarcodeScannerOutput.mockReturnValue({ currentResolution: { width: 1280, height: 720 } });
    return renderAsync(<Camera isDecoding isTorchOn onFrame={onFrame} onStatus={onStatus} />);
  }

  test('keeps the screen awake', async () => {
    useKeepAwake.mockClear();
    await renderCamera();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test.each([
    ['android', { left: 260, right: 460, top: 610, bottom: 670 }],
    ['ios', { left: 610, right: 670, top: 260, bottom: 460 }],
  ])('on %s a centred label is centred in the upright frame', async (os, boundingBox) => {
    const replacedOs = jest.replaceProperty(Platform, 'OS', os);
    await renderCamera();
    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([{ rawValue: 'A-1', boundingBox }]);
    replacedOs.restore();
    expect(onFrame).toHaveBeenLastCalledWith({
      width: 720,
      height: 1280,
      symbols: [{ code: 'A-1', left: 260, right: 460, top: 610, bottom: 670 }],
    });
  });

  test('the torch mode is set only once a camera with a torch is running', async () => {
    await renderCamera();
    const { torchMode, ref, onStarted } = getVisionCameraProps();
    ref.current = { controller: { device: { hasTorch: true } } };
    act(onStarted);
    expect([torchMode, getVisionCameraProps().torchMode]).toEqual([undefined, 'on']);
  });

  test('a refused permission is requested once, and links to the device settings', async () => {
    const permission = { hasPermission: false, requestPermission: jest.fn(async () => false) };
    await renderCamera(permission);
    await renderCamera(permission);
    onStatus.mock.lastCall[0].openSettings();
    expect(permission.requestPermission).toHaveBeenCalledTimes(1);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('KeyboardScanner', () => {
  let codes;
  let inputs;

  beforeEach(() => {
    codes = [];
    render(<KeyboardScanner onCode={code => codes.push(code)} />);
    inputs = screen.getAllByTestId('scanner-input', { includeHiddenElements: true });
    jest.useFakeTimers();
  });

  afterEach(() => jest.useRealTimers());

  function changeTexts(texts) {
    texts.forEach(text => fireEvent.changeText(inputs[0], text));
  }

  test('it asks for no soft keyboard', () => {
    expect(inputs.map(input => input.props.showSoftInputOnFocus)).toEqual([false, false, false]);
  });

  test('changes that split or join scans give each scan once', () => {
    changeTexts(['C', 'C7\nD', 'C7\nD9\n\nD9\n']);
    expect(codes).toEqual(['C7', 'D9', 'D9']);
  });

  test('a Tab that moves the focus ends a scan, and the next input reads on', () => {
    changeTexts(['C7']);
    fireEvent(inputs[1], 'focus');
    fireEvent.changeText(inputs[1], 'D');
    changeTexts(['C79']);
    fireEvent(inputs[1], 'focus');
    expect(codes).toEqual(['C7', 'D9']);
  });

  test('Backspace does not replay earlier scans', () => {
    changeTexts(['C7\nD9\n', 'C7\nD9']);
    expect(codes).toEqual(['C7', 'D9']);
  });

  test.each([
    ['took effect', ''],
    ['was dropped', 'MUG\n'.repeat(300)],
  ])('no scan is lost or repeated if clearing a full input %s', (_, remainingText) => {
    changeTexts(['MUG\n'.repeat(300), `${remainingText}MUG\n`]);
    expect(codes).toEqual(Array(301).fill('MUG'));
  });
});
