import { useVerdictFeedback } from '../../components/scanning/useVerdictFeedback.js';
import { showToast } from '../../components/toast.jsx';
import { useSettings } from '../../hooks/useSettings.js';
import { useScanTarget } from '../../scanning/useScanTarget.js';

/** In scanner mode, sends scans to `onScan` on a screen that has no ScanInput. */
export function useStrayScans(onScan) {
  const [{ scanMode }] = useSettings();
  useScanTarget(onScan, scanMode === 'scanner');
}

/** A scanner beeps for every read, so a scan that is not counted has to be refused audibly. */
export function useScanRefusal(message) {
  const playFeedback = useVerdictFeedback();
  useStrayScans(() => {
    playFeedback({ result: 'wrong' });
    showToast(message, 'bad');
  });
}
