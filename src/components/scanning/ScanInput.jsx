import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../hooks/useSettings.js';
import { useLatestRef } from '../../scanning/useLatestRef.js';
import { useScanTarget } from '../../scanning/useScanTarget.js';
import { createStyles, radius, spacing } from '../../theme/index.js';
import { Icon } from '../Icon.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';
import { ManualEntrySheet } from './ManualEntrySheet.jsx';
import { PadGlow } from './PadGlow.jsx';
import { PAD_MAX_FONT_SCALE, PadMessage } from './PadMessage.jsx';
import { useIsRecent } from './useIsRecent.js';
import { useVerdictFeedback } from './useVerdictFeedback.js';
import { Viewfinder } from './Viewfinder.jsx';

const FAILED_SCANS_BEFORE_TYPING = 2;
const GOOD_AIM_MS = 800;

/** Green fades, so that the next step starts neutral. Red stays as long as the refusal does. */
function useAimColor(verdict) {
  const isRecent = useIsRecent(verdict, GOOD_AIM_MS);
  if (verdict && verdict.result !== 'ok') {
    return 'aimBad';
  }
  return verdict && isRecent ? 'aimGood' : 'onSolid';
}

/** The open state of the typing sheet, which also opens when `manualEntry` turns true. */
function useTypingState(manualEntry) {
  const [isTyping, setIsTyping] = useState(false);
  const [previousManualEntry, setPreviousManualEntry] = useState(manualEntry);
  if (manualEntry !== previousManualEntry) {
    setPreviousManualEntry(manualEntry);
    setIsTyping(Boolean(manualEntry));
  }
  return [isTyping, setIsTyping];
}

/**
 * The one input for camera, keyboard scanner and typed codes. `onScan({code, source})` returns the
 * verdict to give feedback for, or nothing. `paused` closes only the camera.
 */
export function ScanInput({ onScan, verdict, manualEntry = false, paused = false, style }) {
  const styles = useStyles();
  const [{ scanMode }] = useSettings();
  const playFeedback = useVerdictFeedback();
  const aimColor = useAimColor(verdict);
  const onScanRef = useLatestRef(onScan);
  const [failedScanCount, setFailedScanCount] = useState(0);
  const [cameraStatus, setCameraStatus] = useState(null);
  const [isTyping, setIsTyping] = useTypingState(manualEntry);

  const handleScan = useCallback(
    scan => {
      setIsTyping(false);
      const scanVerdict = onScanRef.current(scan);
      if (scanVerdict) {
        playFeedback(scanVerdict);
        setFailedScanCount(count => (scanVerdict.result === 'ok' ? 0 : count + 1));
      }
    },
    [onScanRef, playFeedback, setIsTyping],
  );
  const { isActive, isCovered } = useScanTarget(handleScan);

  const usesCamera = scanMode === 'camera';
  const hasCameraFault = usesCamera && cameraStatus !== null && cameraStatus.state !== 'ready';
  const canType = manualEntry || hasCameraFault || failedScanCount >= FAILED_SCANS_BEFORE_TYPING;

  return (
    <View testID="scan-input" style={[styles.row, style]}>
      <View style={styles.pad}>
        <PadGlow />
        {usesCamera ? (
          <Viewfinder
            isActive={isActive && !paused}
            isReading={!isCovered}
            aimColor={aimColor}
            status={cameraStatus}
            onStatus={setCameraStatus}
            onScan={handleScan}
          />
        ) : (
          <PadMessage
            icon={ScanBarcode}
            iconColor={aimColor}
            title="Ready for your scanner"
            hint="Point it and pull the trigger"
          />
        )}
      </View>
      {canType ? (
        <Touchable onPress={() => setIsTyping(true)} style={styles.typeButton}>
          <Icon icon={Keyboard} color="primary" />
          <Text
            variant="label"
            color="primary"
            align="center"
            maxFontSizeMultiplier={PAD_MAX_FONT_SCALE}
          >
            Type the code
          </Text>
        </Touchable>
      ) : null}
      {isTyping && <ManualEntrySheet onScan={handleScan} onClose={() => setIsTyping(false)} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', minHeight: 72 },
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.viewfinder,
  },
  typeButton: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
