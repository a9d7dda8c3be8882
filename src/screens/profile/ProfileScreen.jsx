import { ROLE_LABELS } from '@shelfhand/domain/vocabulary.js';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge.jsx';
import { Card } from '../../components/Card.jsx';
import { HomeHeader } from '../../components/HomeHeader.jsx';
import { MenuGroup } from '../../components/MenuGroup.jsx';
import { MenuRow } from '../../components/MenuRow.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { Screen } from '../../components/Screen.jsx';
import { OfflineBanner } from '../../components/sync/OfflineBanner.jsx';
import { SignOutButton } from '../../components/sync/SignOutButton.jsx';
import { Text } from '../../components/Text.jsx';
import { WarehouseSheet } from '../../components/WarehouseSheet.jsx';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useRequestContext } from '../../hooks/useRequestContext.js';
import { useSession } from '../../hooks/useSession.js';
import { useSettings } from '../../hooks/useSettings.js';
import { createStyles, radius, spacing } from '../../theme/index.js';
import { getServerName } from '../../utils/serverAddress.js';
import { getInitials } from '../../utils/text.js';

function describeScanSettings({ scanMode, vibration, sound }) {
  return [
    scanMode === 'camera' ? 'Camera' : 'Scanner',
    vibration ? 'vibration on' : 'vibration off',
    sound ? 'sound on' : 'sound off',
  ].join(' · ');
}

function IdentityCard() {
  const styles = useStyles();
  const { user, role } = useSession();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.identity}>
      {!hasLargeText && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="headline" color="onAccent" maxFontSizeMultiplier={1.2}>
            {getInitials(user.displayName)}
          </Text>
        </View>
      )}
      <View style={styles.names}>
        <Text variant="title">{user.displayName}</Text>
        <Text variant="secondary">{user.email}</Text>
        <Badge label={ROLE_LABELS[role]} tone="info" style={styles.role} />
      </View>
    </Card>
  );
}

function WarehouseRow() {
  const { warehouse, warehouses } = useSession();
  const [isSwitching, setIsSwitching] = useState(false);
  const canSwitch = warehouses.length > 1;
  return (
    <>
      <MenuRow
        icon={Warehouse}
        tone="handover"
        label={warehouse.name}
        description={canSwitch ? 'Switch warehouse' : 'Your warehouse'}
        onPress={canSwitch ? () => setIsSwitching(true) : undefined}
      />
      <WarehouseSheet visible={isSwitching} onClose={() => setIsSwitching(false)} />
    </>
  );
}

/** A tab for operators, and a page for supervisors. */
export function ProfileScreen({ navigation }) {
  const styles = useStyles();
  const { role } = useSession();
  const [settings] = useSettings();
  const { baseURL } = useRequestContext();
  const Header = role === 'operator' ? HomeHeader : PageHeader;
  return (
    <Screen header={<Header title="Profile" />} contentStyle={styles.content}>
      {role === 'operator' && <OfflineBanner rounded />}
      <IdentityCard />
      <MenuGroup>
        <WarehouseRow />
        <MenuRow
          icon={ScanBarcode}
          tone="putaway"
          label="Scan settings"
          description={describeScanSettings(settings)}
          onPress={() => navigation.navigate('ScanSettings')}
        />
      </MenuGroup>
      <MenuGroup title="Sign-in and security">
        <MenuRow
          icon={KeyRound}
          tone="pick"
          label="Passkeys"
          description="Sign in without a code"
          onPress={() => navigation.navigate('Passkeys')}
        />
        <MenuRow
          icon={MonitorSmartphone}
          tone="pack"
          label="Sessions"
          description="Where you are signed in"
          onPress={() => navigation.navigate('Sessions')}
        />
      </MenuGroup>
      <View style={styles.signOut}>
        <SignOutButton />
        <Text variant="caption" color="muted" align="center">
          Shelfhand · {getServerName(baseURL)}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  content: { paddingBottom: spacing.xxl },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  names: { flex: 1 },
  role: { alignSelf: 'flex-start', marginTop: 6 },
  signOut: { gap: spacing.md, marginTop: spacing.sm },
}));
