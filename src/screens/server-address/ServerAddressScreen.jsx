import Globe from 'lucide-react-native/icons/globe';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BrandHeader } from '../../components/BrandHeader.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { ScanSheet } from '../../components/scanning/ScanSheet.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { TextField } from '../../components/TextField.jsx';
import { useSettings } from '../../hooks/useSettings.js';
import { spacing } from '../../theme/index.js';
import { useServerConnection } from './useServerConnection.js';

/** Asks for the server's address: on a phone's first run, and later from Sign-in to change it. */
export function ServerAddressScreen({ navigation }) {
  const [settings, updateSettings] = useSettings();
  const [addressText, setAddressText] = useState(settings.serverUrl ?? '');
  const [isScanning, setIsScanning] = useState(false);
  const { connectToServer, isConnecting, errorMessage, setErrorMessage } = useServerConnection(
    serverUrl =>
      serverUrl === settings.serverUrl ? navigation.goBack() : updateSettings({ serverUrl }),
  );

  function handleCode(code) {
    // An item's barcode would pass for a host name, so a scanned address must have its scheme.
    if (/^https?:\/\//i.test(code)) {
      setAddressText(code);
      connectToServer(code);
    } else {
      setErrorMessage('That code is not an address. Scan the QR code on Connect a phone.');
    }
  }

  return (
    <Screen header={settings.serverUrl ? <PageHeader title="Change server" /> : <BrandHeader />}>
      <Text role="heading" variant="headline" style={styles.title}>
        Connect to your warehouse
      </Text>
      <Text color="muted">
        Ask your supervisor to open <Text weight="semibold">More › Connect a phone</Text>, then scan
        the code on their screen.
      </Text>
      <Button label="Scan the QR code" icon={QrCode} onPress={() => setIsScanning(true)} />
      <Text variant="secondary" align="center">
        or type the address
      </Text>
      <Card style={styles.form}>
        <TextField
          label="Server address"
          icon={Globe}
          placeholder="shelfhand.example.com"
          value={addressText}
          onChangeText={setAddressText}
          onSubmitEditing={() => connectToServer(addressText)}
          error={errorMessage}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          label="Connect"
          variant="outline"
          loading={isConnecting}
          onPress={() => connectToServer(addressText)}
        />
      </Card>
      <ScanSheet
        raw
        visible={isScanning}
        title="Scan the QR code"
        onCode={handleCode}
        onClose={() => setIsScanning(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
  form: { gap: spacing.md, paddingBottom: spacing.lg },
});
