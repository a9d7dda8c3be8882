import { useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { invalidateResources } from '../api/resources.js';
import { useApiClient } from './useApiClient.js';

/**
 * Returns `{post, patch, isPending}` for online writes. A write whose outcome is unknown keeps its
 * uuid, so submitting the same form again cannot apply it twice.
 */
export function useWrite() {
  const api = useApiClient();
  const dispatch = useDispatch();
  const unansweredUuids = useRef(new Map());
  const [pendingCount, setPendingCount] = useState(0);

  const methods = useMemo(() => {
    async function write(method, url, body) {
      const key = JSON.stringify([method, url, body]);
      const uuid = unansweredUuids.current.get(key) ?? createUuid();
      const handleAnswer = () => {
        unansweredUuids.current.delete(key);
        dispatch(invalidateResources());
      };
      unansweredUuids.current.set(key, uuid);
      setPendingCount(count => count + 1);
      try {
        const { data } = await api.request({ method, url, data: { ...body, uuid } });
        handleAnswer();
        return data;
      } catch (error) {
        if (error.status >= 400 && error.status < 500 && error.status !== 429) {
          handleAnswer();
        }
        throw error;
      } finally {
        setPendingCount(count => count - 1);
      }
    }
    return {
      post: (path, body) => write('post', path, body),
      patch: (path, body) => write('patch', path, body),
    };
  }, [api, dispatch]);

  const isPending = pendingCount > 0;
  return useMemo(() => ({ ...methods, isPending }), [methods, isPending]);
}
