import { useMemo } from 'react';
import { useDraftStore } from '../hooks/useDraftStore.js';

const DRAFT_KEY = 'routes';

/** Stores the open screens per person and warehouse, so that a restart returns to them. */
export function useSavedRoutes() {
  const { getDraft, setDraft } = useDraftStore();
  return useMemo(
    () => ({
      /** Returns undefined unless the saved stack starts at `homeName`, as after a role change. */
      loadState(homeName) {
        const routes = getDraft(DRAFT_KEY) ?? [];
        return routes[0]?.name === homeName ? { routes } : undefined;
      },
      saveState({ routes }) {
        setDraft(
          DRAFT_KEY,
          routes.map(({ name, params }) => ({ name, params })),
        );
      },
      clearState: () => setDraft(DRAFT_KEY, []),
    }),
    [getDraft, setDraft],
  );
}
