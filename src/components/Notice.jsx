import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Children, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

export const TONE_ICONS = {
  info: Info,
  neutral: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  bad: CircleAlert,
};

export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  action,
  style,
  children,
  ...props
}) {
  const colors = useColors();
  const parts = Children.toArray(children);
  const isPlainText = parts.length > 0 && !parts.some(isValidElement);
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      {...props}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon icon={icon} color={tone} />
      <View style={styles.body}>
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        {isPlainText ? (
          <Text color={tone} style={styles.message}>
            {children}
          </Text>
        ) : (
          children
        )}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radius.card },
  body: { flex: 1, gap: 2, justifyContent: 'center' },
  message: { fontSize: 15, lineHeight: 21 },
  action: {
    alignSelf: 'flex-start',
    paddingVertical: 14,
    marginTop: -spacing.sm,
    marginBottom: -14,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
