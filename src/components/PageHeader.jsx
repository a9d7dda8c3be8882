import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, sizes, spacing } from '../theme/index.js';
import { ContentColumn } from './ContentColumn.jsx';
import { IconButton } from './IconButton.jsx';
import { IsDetailPaneContext } from './SplitView.jsx';
import { Text } from './Text.jsx';

const MAX_FONT_SCALE = 1.4;

/** The two-tier header: a navy title bar over an optional slate band. */
export function PageHeader({ title, bandLeft, bandRight, actions, onBack }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isDetailPane = useContext(IsDetailPaneContext);
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <ContentColumn style={[styles.bar, isDetailPane && styles.paneBar]}>
        {!isDetailPane && (
          <IconButton
            icon={ArrowLeft}
            label="Back"
            color="onHeader"
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.fill}
        >
          {title}
        </Text>
        {actions}
      </ContentColumn>
      {bandLeft || bandRight ? (
        <View style={styles.band}>
          <ContentColumn style={styles.bandContent}>
            <Text
              variant="label"
              color="onSolid"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.fill}
            >
              {bandLeft}
            </Text>
            <Text
              variant="label"
              color="onSolid"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.bandRight}
            >
              {bandRight}
            </Text>
          </ContentColumn>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: { backgroundColor: colors.header },
  bar: {
    minHeight: sizes.flowTouch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  paneBar: { paddingLeft: spacing.lg },
  fill: { flex: 1 },
  band: { backgroundColor: colors.slate },
  bandContent: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  bandRight: { maxWidth: '70%' },
}));
