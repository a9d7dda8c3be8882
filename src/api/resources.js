import { createApi } from '@reduxjs/toolkit/query/react';
import { serializeApiError } from './ApiError.js';

const RESOURCE_TAG = 'Resource';

async function fetchResource({ path, params }, { extra, signal }) {
  try {
    const { data } = await extra.api.get(path, { params, signal });
    return { data };
  } catch (error) {
    return { error: serializeApiError(error) };
  }
}

/** Server data that is read online only: supervisors' lists and records, and look-ups. */
export const resourceApi = createApi({
  reducerPath: 'resources',
  baseQuery: fetchResource,
  tagTypes: [RESOURCE_TAG],
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    getResource: build.query({ query: request => request, providesTags: [RESOURCE_TAG] }),
    getList: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.next },
      query: ({ queryArg, pageParam }) => ({
        path: queryArg.path,
        params: { ...queryArg.params, cursor: pageParam },
      }),
      transformResponse: (page, _meta, { queryArg }) => ({ ...page, request: queryArg }),
      providesTags: [RESOURCE_TAG],
    }),
  }),
});

/** Returns the action that refetches every resource on screen. */
export function invalidateResources() {
  return resourceApi.util.invalidateTags([RESOURCE_TAG]);
}

/** Builds a query's cache key. `scope` keeps people and warehouses apart. */
export function buildResourceRequest(scope, path, params) {
  const entries = Object.entries(params ?? {}).filter(([, value]) => (value ?? '') !== '');
  return { scope, path, params: Object.fromEntries(entries) };
}
