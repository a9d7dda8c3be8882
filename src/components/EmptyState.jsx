import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { Button } from './Button.jsx';
import { Drawing } from './Drawing.jsx';
import { Text } from './Text.jsx';

export function EmptyState({ drawing = 'boxes', title, message, action, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <Drawing name={drawing} />
      {title ? (
        <Text variant="title" align="center" style={styles.text}>
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text color="muted" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button compact variant="outline" {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { width: '100%', maxWidth: 340 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
