import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.jsx';
import { Touchable } from '../components/Touchable.jsx';
import { createStyles, radius, shadows, sizes, spacing } from '../theme/index.js';
import { TabButton } from './TabButton.jsx';

const SCAN_BUTTON_SIZE = 64;

/** The bottom tab bar. With `onScan` it has a round scan button between its two tabs. */
export function TabBar({ tabs, selectedName, onSelect, onScan }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View
        role="tablist"
        aria-label="Main"
        style={[styles.tabs, onScan && styles.tabsAroundScanButton]}
      >
        {tabs.map(tab => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onSelect={onSelect}
            style={[
              styles.tab,
              onScan && styles.equalTab,
              tab.name === selectedName && styles.selectedTab,
            ]}
          />
        ))}
      </View>
      {onScan && (
        <Touchable aria-label="Look up a code" onPress={onScan} style={styles.scanButton}>
          <Icon icon={ScanBarcode} size={28} color="onPrimary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.card,
    boxShadow: `0 -1px 0 ${colors.line}, ${shadows.bar}`,
  },
  tabs: { width: '100%', maxWidth: sizes.column, flexDirection: 'row' },
  tabsAroundScanButton: { gap: SCAN_BUTTON_SIZE + spacing.md },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: 62,
    paddingBottom: 2,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
  },
  equalTab: { flexBasis: 0 },
  selectedTab: { borderTopColor: colors.primary },
  scanButton: {
    position: 'absolute',
    top: -spacing.xl,
    left: '50%',
    marginLeft: -SCAN_BUTTON_SIZE / 2,
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
