import { createContext } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide.js';
import { createStyles, radius, spacing } from '../theme/index.js';
import { EmptyState } from './EmptyState.jsx';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const IsDetailPaneContext = createContext(false);

/** Shows `list` beside `detail` in a wide window, and `list` alone in a narrow one. */
export function SplitView({ list, detail, placeholder }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.container}>
      <View style={isWide ? styles.listPane : styles.fill}>{list}</View>
      {isWide && (
        <View style={styles.detailPane}>
          <SafeAreaInsetsContext.Provider value={NO_INSETS}>
            <IsDetailPaneContext value={true}>
              {detail || <EmptyState drawing="search" message={placeholder} />}
            </IsDetailPaneContext>
          </SafeAreaInsetsContext.Provider>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: '42%', minWidth: 380, maxWidth: 520 },
  detailPane: {
    flex: 1,
    marginVertical: spacing.md,
    marginRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
}));
