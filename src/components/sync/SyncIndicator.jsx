import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSyncState } from '../../store/connection.js';
import { sizes, spacing, useColors } from '../../theme/index.js';
import { Icon } from '../Icon.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';
import { SyncSheet } from './SyncSheet.jsx';

const APPEARANCES = {
  synced: { icon: CloudCheck, color: 'onHeaderGood', label: 'Synced' },
  syncing: { color: 'onHeaderMuted', label: 'Syncing' },
  offline: { icon: CloudOff, color: 'accent', label: 'Offline' },
  retrying: { icon: CloudAlert, color: 'accent', label: 'Retrying' },
  storageFailed: { icon: CloudAlert, color: 'accent', label: 'Not saving' },
};

/** The cloud in a header. It opens the sync sheet, and does not render again on a scan. */
export const SyncIndicator = memo(function SyncIndicator({ showLabel = false }) {
  const colors = useColors();
  const { icon, color, label } = APPEARANCES[useSelector(selectSyncState)];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Sync status: ${label}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, !showLabel && styles.large]}
      >
        {icon ? (
          <Icon icon={icon} color={color} />
        ) : (
          <ActivityIndicator aria-hidden color={colors[color]} />
        )}
        {showLabel && (
          <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
      </Touchable>
      <SyncSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  large: { width: sizes.flowTouch, height: sizes.flowTouch },
});
