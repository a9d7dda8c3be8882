import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyles, radius, shadows, sizes, useColors } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { TONE_ICONS } from './Notice.jsx';
import { Text } from './Text.jsx';

const CONFIRMATION_DURATION_MS = 3000;
const PROBLEM_DURATION_MS = 6000;
const TITLE_BAR_CLEARANCE = 60;

let latestToast = null;

function presentLatestToast() {
  const remainingMs = latestToast ? latestToast.expiresAt - Date.now() : 0;
  if (remainingMs > 0) {
    Toast.show({ type: 'message', props: latestToast, visibilityTime: remainingMs });
  }
}

export function showToast(message, tone = 'good') {
  const durationMs = tone === 'good' ? CONFIRMATION_DURATION_MS : PROBLEM_DURATION_MS;
  latestToast = { message, tone, expiresAt: Date.now() + durationMs };
  presentLatestToast();
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message, tone }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="status" style={styles.toast}>
      <View style={[styles.strip, { backgroundColor: colors[tone] }]} />
      <Icon icon={TONE_ICONS[tone]} color={tone} />
      <Text weight="medium" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const toastConfig = {
  message: ({ isVisible, props }) => (isVisible ? <ToastMessage {...props} /> : null),
};

/** Draws toasts. A modal covers the app's host, so each modal mounts one of its own. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  // On unmount, the host beneath takes over a toast that is still showing.
  useEffect(() => presentLatestToast, []);
  return (
    <Toast
      config={toastConfig}
      type="message"
      topOffset={insets.top + TITLE_BAR_CLEARANCE}
      swipeable={false}
    />
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    width: '92%',
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  strip: { width: 5, minHeight: 28, alignSelf: 'stretch', borderRadius: radius.pill },
  message: { flex: 1 },
}));
