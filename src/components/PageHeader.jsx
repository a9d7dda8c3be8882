import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../hooks/useSession.js';
import { createStyles, MAX_HEADER_FONT_SCALE, sizes, spacing } from '../theme/index.js';
import { ContentColumn } from './ContentColumn.jsx';
import { IconButton } from './IconButton.jsx';
import { IsDetailPaneContext } from './SplitView.jsx';
import { OfflineBanner } from './sync/OfflineBanner.jsx';
import { Text } from './Text.jsx';

function BandText(props) {
  return (
    <Text
      variant="label"
      color="onSolid"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      {...props}
    />
  );
}

/**
 * The two-tier header: a navy title bar over an optional slate band. Every supervisor screen needs
 * the network, so for that role it also carries the offline banner.
 */
export function PageHeader({ title, bandLeft, bandRight, actions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { role } = useSession();
  const isDetailPane = useContext(IsDetailPaneContext);
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <ContentColumn style={[styles.bar, isDetailPane && styles.paneBar]}>
        {!isDetailPane && (
          <IconButton
            large
            icon={ArrowLeft}
            label="Back"
            color="onHeader"
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </ContentColumn>
      {bandLeft || bandRight ? (
        <View style={styles.band}>
          <ContentColumn style={styles.bandContent}>
            <BandText style={styles.fill}>{bandLeft}</BandText>
            <BandText style={styles.bandRight}>{bandRight}</BandText>
          </ContentColumn>
        </View>
      ) : null}
      {role === 'supervisor' && !isDetailPane && <OfflineBanner />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: { backgroundColor: colors.header },
  bar: {
    minHeight: sizes.flowTouch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  paneBar: { paddingLeft: spacing.lg },
  fill: { flex: 1 },
  title: { flex: 1, marginRight: spacing.xs },
  band: { backgroundColor: colors.slate },
  bandContent: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  bandRight: { maxWidth: '70%' },
}));
