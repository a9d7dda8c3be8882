import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/index.js';
import { EmptyState } from './EmptyState.jsx';
import { ErrorState, StaleDataNotice } from './ErrorState.jsx';
import { SCROLL_PROPS } from './scrollProps.js';
import { Spinner } from './Spinner.jsx';

// By default FlashList scrolls to keep the first visible row in place, which hides new top rows.
const CONTENT_POSITION = { disabled: true };

const getRowId = row => row.id;

function RowSeparator() {
  return <View style={styles.separator} />;
}

function Placeholder({ isLoading, error, empty, onRetry }) {
  if (error) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  if (isLoading) {
    return <Spinner />;
  }
  return empty ? <EmptyState {...empty} /> : null;
}

function RowList({
  ref,
  rows,
  renderRow,
  getKey = getRowId,
  getRowType,
  header,
  footer,
  empty,
  isLoading,
  error,
  isRefreshing = false,
  onRefresh,
  hasMore,
  onLoadMore,
  hasFloatingButton,
  padded = true,
  ...props
}) {
  const listRef = useRef(null);
  const scrollOffset = useRef(0);
  const isFocused = useIsFocused();
  useImperativeHandle(ref, () => listRef.current);

  // A browser gives a covered screen no layout, so FlashList would mount every row to fill it.
  if (Platform.OS === 'web' && !isFocused) {
    return null;
  }

  function restoreScrollOffset() {
    if (scrollOffset.current > 0) {
      listRef.current?.scrollToOffset({ offset: scrollOffset.current, animated: false });
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyExtractor={(row, index) => String(getKey(row, index))}
      getItemType={getRowType}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <>
          {header ? <View style={styles.header}>{header}</View> : null}
          {error && rows.length > 0 && (
            <StaleDataNotice error={error} onRetry={onRefresh} style={styles.header} />
          )}
        </>
      }
      ListEmptyComponent={
        <Placeholder isLoading={isLoading} error={error} empty={empty} onRetry={onRefresh} />
      }
      ListFooterComponent={
        <>
          {hasMore && !error && <Spinner />}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </>
      }
      contentContainerStyle={StyleSheet.flatten([
        padded && styles.padded,
        hasFloatingButton && styles.aboveFloatingButton,
      ])}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={hasMore ? () => onLoadMore() : undefined}
      onEndReachedThreshold={1}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLoad={restoreScrollOffset}
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...SCROLL_PROPS}
      {...props}
    />
  );
}

/** The app's one list, with its loading, empty and error states. `source` is a `usePagedList` result. */
export function List({ source = {}, ...props }) {
  const { rows = [], error, isLoading, isRefreshing, hasMore, loadMore, refetch } = source;
  return (
    <RowList
      {...{ rows, error, isLoading, isRefreshing, hasMore }}
      onRefresh={refetch}
      onLoadMore={loadMore}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxl },
  aboveFloatingButton: { paddingBottom: sizes.flowTouch + spacing.xxl },
  separator: { height: 10 },
  header: { gap: spacing.md, marginBottom: 10 },
  footer: { gap: spacing.md, marginTop: 10 },
});
