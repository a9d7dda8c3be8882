import { FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_BYTES } from '@shelfhand/domain/imports.js';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { uploadImport } from './uploadImport.js';

/** Resolves to `{file: {name, blob}}` or `{error}`, or to null if the user cancels. */
async function pickFile(files) {
  try {
    const picked = await files.pickSpreadsheet();
    if (picked?.size > MAX_IMPORT_BYTES) {
      return { error: { message: FILE_TOO_LARGE_MESSAGE } };
    }
    return picked && { file: { name: picked.name, blob: await picked.readBlob() } };
  } catch {
    return { error: { message: 'That file could not be opened. Copy it to this device first.' } };
  }
}

/** Whether the server may never have judged the request, so that it should be sent again. */
export function isRetryable({ status }) {
  return status === 0 || status === 429 || status >= 500;
}

/**
 * Runs an import from choosing a file, through its preview, to saving it. Each kind keeps its own
 * state: a `request`, with one of `progress`, `answer` and `error`.
 */
export function useImport(kind) {
  const api = useApiClient();
  const { files } = usePlatform();
  const [statesByKind, setStatesByKind] = useState({});
  const state = statesByKind[kind] ?? {};
  const setState = next => setStatesByKind(states => ({ ...states, [kind]: next }));

  async function sendRequest(request) {
    const { file, ...params } = request;
    const onProgress = progress => setState({ request, progress });
    onProgress({ stage: 'sending', doneCount: 0, totalCount: 1 });
    try {
      const answer = await uploadImport(api, { kind, blob: file.blob, params, onProgress });
      setState({ request, answer });
    } catch (error) {
      setState({ request, error });
    }
  }

  const startRequest = fields => sendRequest({ ...fields, uuid: createUuid() });

  async function chooseFile() {
    const result = await pickFile(files);
    if (result?.file) {
      await startRequest({ file: result.file, dryRun: true });
    } else if (result) {
      setState(result);
    }
  }

  return {
    ...state,
    isSaving: Object.values(statesByKind).some(
      ({ request, progress }) => progress && !request.dryRun,
    ),
    chooseFile,
    chooseDecimalMark: decimalMark => startRequest({ ...state.request, decimalMark, dryRun: true }),
    confirmImport: () => startRequest({ ...state.request, dryRun: false }),
    // With the same uuid, an import that did reach the server is answered and not repeated.
    retryRequest: () => sendRequest(state.request),
    clearFile: () => setState({}),
  };
}
