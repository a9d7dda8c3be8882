import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { buildResourceRequest, resourceApi } from '../api/resources.js';
import { selectScope } from '../store/session.js';
import { useManualRefetch } from './useManualRefetch.js';

/** Reads `path` and keeps it up to date. A null `path` reads nothing. */
export function useResource(path, params) {
  const scope = useSelector(selectScope);
  const query = resourceApi.useGetResourceQuery(
    path ? buildResourceRequest(scope, path, params) : skipToken,
  );
  return {
    data: query.currentData,
    error: query.isError ? query.error : null,
    isLoading: query.isFetching && query.currentData === undefined,
    ...useManualRefetch(query),
  };
}
