import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { buildResourceRequest, resourceApi } from '../api/resources.js';
import { selectScope } from '../store/session.js';
import { useManualRefetch } from './useManualRefetch.js';

/** While a new search of the same list loads, the previous pages stay on screen. */
function getVisiblePages({ currentData, data, isFetching }, scope, path) {
  const previousRequest = data?.pages[0]?.request;
  const isSameList = previousRequest?.path === path && previousRequest?.scope === scope;
  return currentData?.pages ?? (isFetching && isSameList ? data.pages : undefined);
}

/** Reads the `{data, next}` list at `path` page by page and keeps it up to date. */
export function usePagedList(path, params) {
  const scope = useSelector(selectScope);
  const query = resourceApi.useGetListInfiniteQuery(
    path ? buildResourceRequest(scope, path, params) : skipToken,
  );
  const { fetchNextPage, hasNextPage, isFetching } = query;
  const pages = getVisiblePages(query, scope, path);
  const rows = useMemo(() => pages?.flatMap(page => page.data) ?? [], [pages]);

  // A list reports its end only once, so a request made during a refetch has to wait for it.
  const [isPageRequested, setIsPageRequested] = useState(false);
  useEffect(() => {
    if (isPageRequested && !isFetching) {
      setIsPageRequested(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [isPageRequested, isFetching, hasNextPage, fetchNextPage]);

  return {
    rows,
    error: query.isError ? query.error : null,
    isLoading: isFetching && !query.currentData && rows.length === 0,
    isLoadingMore: query.isFetchingNextPage,
    hasMore: hasNextPage,
    loadMore: useCallback(() => setIsPageRequested(true), []),
    ...useManualRefetch(query),
  };
}
