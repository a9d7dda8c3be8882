import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useState } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrowserBack } from '../hooks/useBrowserBack.js';
import { useIsWide } from '../hooks/useIsWide.js';
import { ScanLayer } from '../scanning/ScanProvider.jsx';
import { createStyles, MAX_HEADER_FONT_SCALE, radius, sizes, spacing } from '../theme/index.js';
import { ButtonRow } from './ButtonRow.jsx';
import { DoubleTapGuard } from './DoubleTapGuard.jsx';
import { IconButton } from './IconButton.jsx';
import { Overlay } from './Overlay.jsx';
import { SCROLL_PROPS } from './scrollProps.js';
import { Text } from './Text.jsx';
import { ToastHost } from './toast.jsx';

const ENTRANCE = {
  toValue: 0,
  duration: 180,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
};

function useEntranceOffset() {
  const [offset] = useState(() => new Animated.Value(48));
  useEffect(() => {
    const animation = Animated.timing(offset, ENTRANCE);
    animation.start();
    return () => animation.stop();
  }, [offset]);
  return offset;
}

/** KeyboardAvoidingView misses a keyboard that opened before it mounted, which would cover the sheet. */
function dismissOpenKeyboard() {
  if (Keyboard.isVisible()) {
    Keyboard.dismiss();
  }
}

function SheetPanel({
  title,
  onClose,
  notice,
  footer,
  scroll = true,
  fullHeight = !scroll,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const translateY = useEntranceOffset();
  useBrowserBack(onClose);
  useLayoutEffect(dismissOpenKeyboard, []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.scrim}
    >
      <View
        style={[
          styles.container,
          isWide && styles.wideContainer,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWide ? styles.dialog : { paddingBottom: insets.bottom },
            fullHeight && styles.fill,
            { transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton large icon={X} label="Close" color="muted" onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView
              contentContainerStyle={styles.content}
              {...SCROLL_PROPS}
              alwaysBounceVertical={false}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={fullHeight ? styles.fill : styles.shrink}>{children}</View>
          )}
          {footer ? (
            <View style={styles.footer}>
              {notice}
              <ButtonRow>{footer}</ButtonRow>
            </View>
          ) : null}
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <DoubleTapGuard />
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, or a centred dialog in a wide window. `notice` stays in view above `footer`. */
export function Sheet({ visible, opensSystemDialog, ...props }) {
  if (!visible) {
    return null;
  }
  return (
    <Overlay
      label={props.title}
      onRequestClose={props.onClose}
      opensSystemDialog={opensSystemDialog}
    >
      <ScanLayer>
        <SheetPanel {...props} />
      </ScanLayer>
      <ToastHost />
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideContainer: { justifyContent: 'center', paddingBottom: spacing.xl },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: 760,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  dialog: { borderRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
}));
