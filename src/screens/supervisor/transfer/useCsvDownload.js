import { useState } from 'react';
import { showToast } from '../../../components/toast.jsx';
import { useDownload } from '../../../hooks/useDownload.js';

/** Returns `downloadCsv(request, fileName)`, which shows a failure as a toast, and `isPending`. */
export function useCsvDownload() {
  const { saveCsv } = useDownload();
  const [isPending, setIsPending] = useState(false);

  async function downloadCsv(request, fileName) {
    setIsPending(true);
    await saveCsv(request, fileName).catch(error => showToast(error.message, 'bad'));
    setIsPending(false);
  }

  return { downloadCsv, isPending };
}
