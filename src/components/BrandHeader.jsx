import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing } from '../theme/index.js';
import { ContentColumn } from './ContentColumn.jsx';
import { Logo } from './Logo.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

/** The header of a screen that is shown outside any warehouse. */
export function BrandHeader() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <ContentColumn style={styles.content}>
        <Row gap="md">
          <Logo />
          <Text variant="instruction" color="onHeader" maxFontSizeMultiplier={1.3}>
            Shelfhand
          </Text>
        </Row>
      </ContentColumn>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.header,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
}));
