import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../Button.jsx';
import { Sheet } from '../Sheet.jsx';
import { Text } from '../Text.jsx';
import { PadMessage } from './PadMessage.jsx';

const PERMISSION_STEPS = {
  'Chrome, Edge or Firefox':
    'Tap the icon to the left of the address, then Permissions, and allow Camera.',
  Safari: 'Tap the page menu beside the address, then Website Settings, and allow Camera.',
  'From the home screen': "Open the phone's Settings, find your browser, and allow Camera.",
};

/** Says why there is no camera picture. A phone links to its settings; a browser cannot. */
export function CameraFault({ status, onRetry }) {
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (status.state === 'unavailable') {
    return <PadMessage icon={CameraOff} title="No camera" hint="Try again" onPress={onRetry} />;
  }

  function closeHelp() {
    setIsHelpOpen(false);
    onRetry();
  }

  return (
    <>
      <PadMessage
        icon={CameraOff}
        title="Camera blocked"
        hint={status.openSettings ? 'Open settings' : 'How to allow it'}
        onPress={status.openSettings ?? (() => setIsHelpOpen(true))}
      />
      <Sheet
        visible={isHelpOpen}
        title="Allow the camera"
        onClose={closeHelp}
        footer={<Button label="Try again" onPress={closeHelp} />}
      >
        {Object.entries(PERMISSION_STEPS).map(([browser, steps]) => (
          <View key={browser}>
            <Text variant="strong">{browser}</Text>
            <Text>{steps}</Text>
          </View>
        ))}
        <Text variant="secondary">Until then you can type codes or use a scanner.</Text>
      </Sheet>
    </>
  );
}
