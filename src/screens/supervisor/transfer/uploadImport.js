const UPLOAD_TIMEOUT_MS = 15 * 60_000;
const PROGRESS_INTERVAL_MS = 700;

/** Sends `blob` to the import of `kind`, and calls `onProgress` until it resolves to the answer. */
export async function uploadImport(api, { kind, blob, params, onProgress }) {
  let isFinished = false;
  let timer;

  async function pollProgress() {
    // A failed poll only leaves the bar where it is; the upload reports any real failure.
    const response = await api.get(`/imports/${params.uuid}/progress`).catch(() => null);
    if (isFinished) {
      return;
    }
    if (response?.data.stage) {
      onProgress(response.data);
    }
    timer = setTimeout(pollProgress, PROGRESS_INTERVAL_MS);
  }

  function reportUpload({ loaded, total = blob.size }) {
    const isSending = loaded < total;
    if (!isFinished) {
      onProgress({
        stage: isSending ? 'sending' : 'reading',
        doneCount: loaded,
        totalCount: total,
      });
    }
  }

  timer = setTimeout(pollProgress, PROGRESS_INTERVAL_MS);
  try {
    const response = await api.post(`/imports/${kind}`, blob, {
      params,
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: reportUpload,
    });
    return response.data;
  } finally {
    isFinished = true;
    clearTimeout(timer);
  }
}
