import { useCallback } from 'react';
import { useDownload } from '../../hooks/useDownload.js';
import { useSettings } from '../../hooks/useSettings.js';
import { showToast } from '../toast.jsx';

/** Returns `printManifest(handoverId)`, which shows a failure as a toast and never rejects. */
export function usePrintManifest() {
  const { openPdf } = useDownload();
  const [{ sheetPaper }] = useSettings();

  return useCallback(
    async handoverId => {
      const request = { url: `/handovers/${handoverId}/manifest`, params: { paper: sheetPaper } };
      try {
        await openPdf(request, 'handover-manifest.pdf');
      } catch (error) {
        const isUnsynced = error.status === 404;
        const message = 'The manifest is ready once this handover has synced.';
        showToast(isUnsynced ? message : error.message, 'bad');
      }
    },
    [openPdf, sheetPaper],
  );
}
