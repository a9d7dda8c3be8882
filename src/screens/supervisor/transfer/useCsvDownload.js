import { showToast } from '../../../components/toast.jsx';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDownload } from '../../../hooks/useDownload.js';

/** Returns `downloadCsv(request, fileName)`, which shows a failure as a toast, and `isPending`. */
export function useCsvDownload() {
  const { saveCsv } = useDownload();
  const { run: downloadCsv, isPending } = useAsyncAction((request, fileName) =>
    saveCsv(request, fileName).catch(error => showToast(error.message, 'bad')),
  );

  return { downloadCsv, isPending };
}
