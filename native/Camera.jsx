import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { useEffect, useRef, useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  useCameraPermission,
  useOrientation,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// The identity of this list must not change, or the camera session is configured again.
const BARCODE_FORMATS = [
  'ean-8',
  'ean-13',
  'upc-a',
  'upc-e',
  'itf',
  'code-128',
  'code-39',
  'qr-code',
  'data-matrix',
];
const DENIED_STATUS = { state: 'denied', openSettings: () => Linking.openSettings() };

// Android's permission dialog sends the app to the background, which remounts this component.
// Sharing the request keeps a refusal from bringing the dialog straight back.
let permissionRequest;

/**
 * `resolution` is the sensor's, which is landscape. ML Kit gives boxes in the upright picture on
 * Android, and in the sensor's buffer on iOS. The aim is symmetric, so swapping the axes is enough.
 */
function toUprightFrame(barcodes, resolution, isPortrait) {
  const isTransposed = isPortrait && Platform.OS === 'ios';
  const symbols = barcodes.map(({ rawValue: code = '', boundingBox }) => {
    const { left, top, right, bottom } = boundingBox;
    return isTransposed
      ? { code, left: top, top: left, right: bottom, bottom: right }
      : { code, left, top, right, bottom };
  });
  const { width, height } = resolution;
  return isPortrait ? { width: height, height: width, symbols } : { width, height, symbols };
}

export function Camera(props) {
  const { hasPermission, requestPermission } = useCameraPermission();
  const { onStatus } = props;

  useEffect(() => {
    if (!hasPermission) {
      permissionRequest ??= requestPermission().catch(() => false);
      permissionRequest.then(isGranted => isGranted || onStatus(DENIED_STATUS));
    }
  }, [hasPermission, requestPermission, onStatus]);

  return hasPermission ? <CameraPreview {...props} /> : null;
}

function CameraPreview({ isDecoding, isTorchOn, onFrame, onStatus }) {
  const cameraRef = useRef(null);
  const [runningDevice, setRunningDevice] = useState(null);
  const isPortrait = !['left', 'right'].includes(useOrientation('interface'));

  // Scanning takes no touch, so the screen would otherwise lock in the middle of a task.
  useKeepAwake();

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // Called for every frame, also when `barcodes` is empty.
    onBarcodeScanned(barcodes) {
      const resolution = output.currentResolution;
      if (isDecoding && resolution) {
        onFrame(toUprightFrame(barcodes, resolution, isPortrait));
      }
    },
    onError: error => console.warn('Barcode detection failed for one frame', error),
  });

  function handleStarted() {
    const device = cameraRef.current?.controller?.device;
    setRunningDevice(device);
    onStatus({ state: 'ready', hasTorch: Boolean(device?.hasTorch) });
  }

  // A running session also reports recoverable errors here, such as a cancelled torch request.
  function handleError(error) {
    console.warn('Camera error', error);
    if (!runningDevice) {
      onStatus({ state: 'unavailable' });
    }
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <VisionCamera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      outputs={[output]}
      orientationSource="interface"
      // Android's default SurfaceView ignores the viewfinder's rounded clip.
      implementationMode="compatible"
      // Setting any torch mode fails on a camera that has no torch or is not running.
      torchMode={runningDevice?.hasTorch ? torchMode : undefined}
      allowHapticsAndSystemSoundsPlayback
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setRunningDevice(null)}
      onError={handleError}
    />
  );
}
