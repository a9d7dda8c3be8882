import Boxes from 'lucide-react-native/icons/boxes';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Database from 'lucide-react-native/icons/database';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HomeHeader } from '../../../components/HomeHeader.jsx';
import { PrintLabelsSheet } from '../../../components/labels/PrintLabelsSheet.jsx';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { MenuRow } from '../../../components/MenuRow.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useSession } from '../../../hooks/useSession.js';
import { sizes, spacing } from '../../../theme/index.js';

const WAREHOUSE_LINKS = [
  {
    routeName: 'Stock',
    icon: Boxes,
    tone: 'putaway',
    label: 'Stock',
    description: 'By item and by location',
  },
  {
    routeName: 'MasterData',
    icon: Database,
    tone: 'pick',
    label: 'Master Data',
    description: 'Items, locations, couriers, users',
  },
  {
    routeName: 'Handovers',
    icon: Truck,
    tone: 'handover',
    label: 'Handovers',
    description: 'Collections and manifests',
  },
];

const FILE_LINKS = [
  {
    routeName: 'Import',
    icon: FileUp,
    tone: 'info',
    label: 'Import',
    description: 'From a CSV or Excel file',
  },
  {
    routeName: 'Export',
    icon: FileDown,
    tone: 'good',
    label: 'Export',
    description: 'Stock and history as CSV',
  },
];

const SETTINGS_LINKS = [
  {
    routeName: 'WarehouseSettings',
    icon: Settings,
    label: 'Warehouse settings',
    description: 'Name, time zone, assignment',
  },
  {
    routeName: 'ConnectPhone',
    icon: QrCode,
    label: 'Connect a phone',
    description: 'Set up another device',
  },
  {
    routeName: 'AuditTrail',
    icon: ScrollText,
    label: 'Audit trail',
    description: 'Who changed what, and when',
  },
  {
    routeName: 'Profile',
    icon: CircleUser,
    label: 'Profile',
    description: 'Scanning, passkeys, sign out',
  },
];

export function MoreScreen({ navigation }) {
  const isWide = useIsWide();
  const { user } = useSession();
  const [isPrintingTotes, setIsPrintingTotes] = useState(false);

  const renderLink = ({ routeName, ...props }) => (
    <MenuRow key={routeName} {...props} onPress={() => navigation.navigate(routeName)} />
  );
  const header = <HomeHeader title="More" subtitle={`Signed in as ${user.displayName}`} />;

  return (
    <Screen
      width={isWide ? 'full' : 'column'}
      header={header}
      contentStyle={isWide && styles.columns}
    >
      <View style={isWide && styles.column}>
        <MenuGroup title="Warehouse">{WAREHOUSE_LINKS.map(renderLink)}</MenuGroup>
      </View>
      <View style={isWide && styles.column}>
        <MenuGroup title="Files and labels">
          {FILE_LINKS.map(renderLink)}
          <MenuRow
            icon={Printer}
            tone="pack"
            label="Tote labels"
            description="For reusable totes"
            onPress={() => setIsPrintingTotes(true)}
          />
        </MenuGroup>
      </View>
      <View style={isWide && styles.column}>
        <MenuGroup title="Settings">{SETTINGS_LINKS.map(renderLink)}</MenuGroup>
      </View>
      <PrintLabelsSheet
        visible={isPrintingTotes}
        request={{ kind: 'reusable-totes' }}
        onClose={() => setIsPrintingTotes(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: spacing.lg },
  column: { flexGrow: 1, flexBasis: 320, maxWidth: sizes.column },
});
