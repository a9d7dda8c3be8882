import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Footer } from '../../components/Footer.jsx';
import { MenuGroup } from '../../components/MenuGroup.jsx';
import { OptionRow } from '../../components/OptionRow.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Section } from '../../components/Section.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Stack } from '../../components/Stack.jsx';
import { SwitchRow } from '../../components/SwitchRow.jsx';
import { TextField } from '../../components/TextField.jsx';
import { useSettings } from '../../hooks/useSettings.js';
import { TestPad } from './TestPad.jsx';

const SCAN_MODES = [
  { value: 'camera', label: 'Camera', description: 'A scanner works too', icon: Camera },
  {
    value: 'scanner',
    label: 'Scanner',
    description: 'The camera stays off',
    icon: ScanBarcode,
  },
];

export function ScanSettingsScreen() {
  const [settings, updateSettings] = useSettings();
  const [isTestPadOpen, setIsTestPadOpen] = useState(false);

  return (
    <Screen
      header={<PageHeader title="Scan settings" bandLeft="For this device" />}
      footer={
        <Footer>
          <Button
            label="Open the test pad"
            icon={ScanBarcode}
            onPress={() => setIsTestPadOpen(true)}
          />
        </Footer>
      }
    >
      <Section title="Scan with">
        <Card>
          <Stack gap="lg">
            <Stack gap="sm" role="radiogroup" aria-label="Scan with">
              {SCAN_MODES.map(option => (
                <OptionRow
                  key={option.value}
                  option={option}
                  selection={settings.scanMode}
                  onPress={() => updateSettings({ scanMode: option.value })}
                />
              ))}
            </Stack>
            <TextField
              label="Scanner prefix"
              hint="Only if your scanner sends something, such as ~, before each code."
              placeholder="None"
              value={settings.scannerPrefix}
              onChangeText={text => updateSettings({ scannerPrefix: text.trim() })}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
          </Stack>
        </Card>
      </Section>
      <MenuGroup title="Feedback">
        <SwitchRow
          icon={Vibrate}
          label="Vibration"
          description="Short for good, long for bad"
          value={settings.vibration}
          onChange={vibration => updateSettings({ vibration })}
        />
        <SwitchRow
          icon={Volume2}
          label="Sound"
          description="High for good, low for bad"
          value={settings.sound}
          onChange={sound => updateSettings({ sound })}
        />
      </MenuGroup>
      <Sheet
        visible={isTestPadOpen}
        title="Test pad"
        fullHeight
        onClose={() => setIsTestPadOpen(false)}
      >
        <TestPad />
      </Sheet>
    </Screen>
  );
}
