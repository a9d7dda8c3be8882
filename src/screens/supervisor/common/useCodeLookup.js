import { useVerdictFeedback } from '../../../components/scanning/useVerdictFeedback.js';
import { showToast } from '../../../components/toast.jsx';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { useScanTarget } from '../../../scanning/useScanTarget.js';

/**
 * Returns `lookUpCode(code)`, which passes the code's entry to `onEntry` if it is an active record
 * of one of `kinds`, and otherwise says why not. A keyboard scanner calls it directly.
 */
export function useCodeLookup(kinds, onEntry) {
  const api = useApiClient();
  const playFeedback = useVerdictFeedback();

  async function lookUpCode(code) {
    try {
      const { data: entry } = await api.get('/lookup', { params: { code } });
      if (!kinds.includes(entry.kind)) {
        throw new Error(entry.message ?? `That is not the code of any ${kinds.join(' or ')}.`);
      }
      if (!entry.active) {
        throw new Error(`${entry.name ?? entry.code} is deactivated.`);
      }
      await onEntry(entry);
      playFeedback({ result: 'ok' });
    } catch (error) {
      playFeedback({ result: 'wrong' });
      showToast(error.message, 'bad');
    }
  }

  useScanTarget(({ code }) => {
    lookUpCode(code);
  });
  return lookUpCode;
}
