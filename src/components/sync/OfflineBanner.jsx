import { formatCount } from '@shelfhand/domain/messages.js';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSyncState } from '../../store/connection.js';
import { selectQueuedCount } from '../../store/work/selectors.js';
import { radius, spacing, useColors } from '../../theme/index.js';
import { ContentColumn } from '../ContentColumn.jsx';
import { Icon } from '../Icon.jsx';
import { Text } from '../Text.jsx';

const APPEARANCES = {
  offline: { icon: WifiOff, tone: 'warning', title: 'Offline' },
  retrying: { icon: CloudAlert, tone: 'warning', title: 'Server busy' },
  storageFailed: {
    icon: CircleAlert,
    tone: 'bad',
    title: "This phone can't save your work. Keep the app open",
  },
};

function Banner({ icon, tone, title, rounded, style }) {
  const colors = useColors();
  const queuedCount = useSelector(selectQueuedCount);
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[{ backgroundColor: colors[`${tone}Tint`] }, rounded && styles.rounded, style]}
    >
      <ContentColumn style={styles.content}>
        <Icon icon={icon} size={20} color={tone} />
        <Text
          variant="label"
          weight="bold"
          color={tone}
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {queuedCount > 0 ? `${title} · ${formatCount(queuedCount, 'queued action')}` : title}
        </Text>
      </ContentColumn>
    </View>
  );
}

/** Says why work is not reaching the server and how much is waiting. Empty when all is well. */
export const OfflineBanner = memo(function OfflineBanner(props) {
  const appearance = useSelector(state => APPEARANCES[selectSyncState(state)]);
  return appearance ? <Banner {...appearance} {...props} /> : null;
});

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
