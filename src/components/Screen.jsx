import { useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../theme/index.js';
import { ContentColumn, ContentWidthContext } from './ContentColumn.jsx';
import { SCROLL_PROPS } from './scrollProps.js';
import { IsDetailPaneContext } from './SplitView.jsx';

/** The frame of every screen: header, body and footer, clear of the keyboard and the home bar. */
export function Screen({
  header,
  footer,
  scroll = true,
  width = 'column',
  padded = scroll,
  onRefresh,
  isRefreshing = false,
  contentStyle,
  style,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDetailPane = useContext(IsDetailPaneContext);
  const content = (
    <ContentColumn
      style={[scroll ? styles.grow : styles.fill, padded && styles.padded, contentStyle]}
    >
      {children}
    </ContentColumn>
  );
  return (
    <ContentWidthContext value={width}>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView
        behavior={isDetailPane ? undefined : 'padding'}
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.screen, style]}
      >
        {header}
        {scroll ? (
          <ScrollView
            contentContainerStyle={styles.grow}
            {...SCROLL_PROPS}
            refreshControl={
              onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
            }
          >
            {content}
          </ScrollView>
        ) : (
          content
        )}
        {footer || <View style={{ height: insets.bottom }} />}
      </KeyboardAvoidingView>
    </ContentWidthContext>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
