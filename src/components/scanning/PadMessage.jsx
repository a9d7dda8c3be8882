import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Icon } from '../Icon.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';

/** The pad can be as low as 72, which holds two lines at this scale. */
export const PAD_MAX_FONT_SCALE = 1.3;

/** Fills the scan pad when it shows no camera picture. With `onPress`, `hint` is its link. */
export const PadMessage = memo(function PadMessageContent({
  icon,
  iconColor = 'onSolid',
  title,
  hint,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[StyleSheet.absoluteFill, styles.message]}>
      <Icon icon={icon} size={32} color={iconColor} />
      <View style={styles.textColumn}>
        <Text variant="strong" color="onSolid" maxFontSizeMultiplier={PAD_MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text
          variant="secondary"
          color={onPress ? 'accent' : 'onHeaderMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={PAD_MAX_FONT_SCALE}
          style={onPress && styles.link}
        >
          {hint}
        </Text>
      </View>
    </Container>
  );
});

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  textColumn: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
