import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/Logo.jsx';
import { Row } from '../../components/Row.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Stack } from '../../components/Stack.jsx';
import { Text } from '../../components/Text.jsx';
import { useIsWide } from '../../hooks/useIsWide.js';
import { createStyles, spacing } from '../../theme/index.js';
import { RackDrawing } from './RackDrawing.jsx';

/** The brand panel, with `children` below it on a phone and beside it in a wide window. */
export function SignInFrame({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Screen
      width="full"
      padded={false}
      header={<View style={[styles.statusBar, { height: insets.top }]} />}
      style={styles.screen}
      contentStyle={isWide && styles.sideBySide}
    >
      <View style={[styles.brand, isWide ? styles.half : styles.stackedBrand]}>
        <View style={styles.brandColumn}>
          <Stack gap="sm" style={styles.title}>
            <Row gap="md">
              <Logo />
              <Text weight="heavy" color="onHeader" maxFontSizeMultiplier={1.2} style={styles.name}>
                Shelfhand
              </Text>
            </Row>
            <Text color="onHeaderMuted">Right item, right shelf, every scan.</Text>
          </Stack>
          <RackDrawing style={isWide ? styles.wideDrawing : styles.drawing} />
        </View>
      </View>
      <View style={[styles.form, isWide && styles.half]}>
        <Stack style={styles.formColumn}>{children}</Stack>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  screen: { backgroundColor: colors.card },
  statusBar: { backgroundColor: colors.header },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', paddingHorizontal: spacing.xl, backgroundColor: colors.header },
  stackedBrand: { flexGrow: 1, maxHeight: 390 },
  brandColumn: { flexGrow: 1, width: '100%', maxWidth: 460 },
  title: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.lg },
  name: { fontSize: 32, lineHeight: 40 },
  drawing: { flexGrow: 3 },
  wideDrawing: { height: 280 },
  form: { alignItems: 'center', padding: spacing.xl },
  formColumn: { width: '100%', maxWidth: 420 },
}));
