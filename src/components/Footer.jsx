import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, shadows, spacing } from '../theme/index.js';
import { ButtonRow } from './ButtonRow.jsx';
import { ContentColumn } from './ContentColumn.jsx';
import { Text } from './Text.jsx';

export function Footer({ note, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <ContentColumn style={styles.content}>
        {note ? (
          <Text variant="secondary" align="center">
            {note}
          </Text>
        ) : null}
        <ButtonRow>{children}</ButtonRow>
      </ContentColumn>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  footer: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    boxShadow: `0 -1px 0 ${colors.line}, ${shadows.bar}`,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
