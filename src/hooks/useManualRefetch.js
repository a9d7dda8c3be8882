import { useCallback, useState } from 'react';

/** Wraps a query's `refetch`, so that only a refresh that the user asked for shows a spinner. */
export function useManualRefetch({ refetch: refetchQuery, isUninitialized }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refetch = useCallback(async () => {
    if (!isUninitialized) {
      setIsRefreshing(true);
      await refetchQuery();
      setIsRefreshing(false);
    }
  }, [refetchQuery, isUninitialized]);
  return { isRefreshing, refetch };
}
