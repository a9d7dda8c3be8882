import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBadgeCounts } from '../hooks/useBadgeCounts.js';
import { useIsWide } from '../hooks/useIsWide.js';
import { useSession } from '../hooks/useSession.js';
import { createStyles, MAX_HEADER_FONT_SCALE, radius, sizes, spacing } from '../theme/index.js';
import { ContentColumn } from './ContentColumn.jsx';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { OfflineBanner } from './sync/OfflineBanner.jsx';
import { SyncIndicator } from './sync/SyncIndicator.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';
import { WarehouseSheet } from './WarehouseSheet.jsx';

function WarehouseSwitch() {
  const styles = useStyles();
  const { warehouse, warehouses } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const name = (
    <>
      <Icon icon={Warehouse} size={20} color="onHeader" />
      <Text
        weight="semibold"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.warehouseName}
      >
        {warehouse.name}
      </Text>
    </>
  );
  if (warehouses.length < 2) {
    return <View style={styles.warehouse}>{name}</View>;
  }
  return (
    <>
      <Touchable
        aria-label={`${warehouse.name}, switch warehouse`}
        onPress={() => setIsOpen(true)}
        style={styles.warehouse}
      >
        {name}
        <Icon icon={ChevronDown} size={18} color="onHeader" />
      </Touchable>
      <WarehouseSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function SupervisorActions() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openCount } = useBadgeCounts();
  return (
    <View style={styles.actions}>
      <IconButton
        icon={ScanBarcode}
        label="Look up a code"
        color="onHeader"
        onPress={() => navigation.navigate('Lookup')}
      />
      <IconButton
        icon={Bell}
        label={openCount ? `Alerts, ${openCount} open` : 'Alerts'}
        color="onHeader"
        badgeCount={openCount}
        onPress={() => navigation.navigate('Discrepancies')}
      />
      <IconButton
        icon={CircleUser}
        label="Your account"
        color="onHeader"
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}

function HeaderPanel({ title, subtitle, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { role } = useSession();
  const hasInlineTiles = useIsWide() && role === 'supervisor';
  return (
    <View style={{ paddingTop: insets.top + spacing.xs }}>
      <View
        style={[styles.background, children && !hasInlineTiles && styles.backgroundBehindTiles]}
      />
      <ContentColumn>
        <View style={styles.topRow}>
          <WarehouseSwitch />
          {role === 'supervisor' ? <SupervisorActions /> : <SyncIndicator showLabel />}
        </View>
        <View style={hasInlineTiles && styles.inlineRow}>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="display"
              color="onHeader"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="secondary"
                color="onHeaderMuted"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {children && (
            <View style={[styles.tiles, hasInlineTiles && styles.inlineTiles]}>{children}</View>
          )}
        </View>
      </ContentColumn>
    </View>
  );
}

/** The header of a tab screen. `children` are the StatTiles that overlap its lower edge. */
export function HomeHeader(props) {
  const styles = useStyles();
  const { role } = useSession();
  return (
    <>
      <HeaderPanel {...props} />
      {role === 'supervisor' && <OfflineBanner rounded style={styles.banner} />}
    </>
  );
}

const useStyles = createStyles(colors => ({
  banner: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.header,
  },
  backgroundBehindTiles: { bottom: 48 },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  warehouse: {
    flexShrink: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  warehouseName: { flexShrink: 1 },
  actions: { flexDirection: 'row' },
  inlineRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titles: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingBottom: 14 },
  tiles: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  inlineTiles: { width: 480, paddingBottom: spacing.lg },
}));
