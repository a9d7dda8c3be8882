import { useMemo } from 'react';
import { ApiError } from '../api/ApiError.js';
import { showToast } from '../components/toast.jsx';
import { useApiClient } from './useApiClient.js';
import { usePlatform } from './usePlatform.js';

const PDF_TIMEOUT_MS = 90_000;
const CSV_TIMEOUT_MS = 15 * 60_000;

/**
 * Returns `openPdf` and `saveCsv`. Each takes an axios request and a file name, and rejects with an
 * error whose message can be shown.
 */
export function useDownload() {
  const api = useApiClient();
  const { files } = usePlatform();

  return useMemo(() => {
    async function downloadFile(request, file, { shouldView }) {
      try {
        const { data } = await api.request({ ...request, ...files.getDownloadConfig(file) });
        const isViewed = shouldView && (await files.viewDownload(data, file));
        if (!isViewed && (await files.saveDownload(data, file))) {
          showToast(`Saved ${file.fileName}.${shouldView ? ' Open it to print.' : ''}`);
        }
      } catch (error) {
        throw error instanceof ApiError
          ? error
          : new Error('The file could not be saved on this device.', { cause: error });
      }
    }

    return {
      openPdf: (request, fileName) =>
        downloadFile(
          { ...request, timeout: PDF_TIMEOUT_MS },
          { fileName, mimeType: 'application/pdf' },
          { shouldView: true },
        ),
      saveCsv: (request, fileName) =>
        downloadFile(
          { ...request, timeout: CSV_TIMEOUT_MS },
          { fileName, mimeType: 'text/csv' },
          { shouldView: false },
        ),
    };
  }, [api, files]);
}
