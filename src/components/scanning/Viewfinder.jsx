import Flashlight from 'lucide-react-native/icons/flashlight';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform.js';
import { getAimSize, listSightings } from '../../scanning/aim.js';
import { createSightingTracker } from '../../scanning/sightingTracker.js';
import { useIsForeground } from '../../scanning/useIsForeground.js';
import { createStyles, radius, sizes, spacing, useColors } from '../../theme/index.js';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';
import { CameraFault } from './CameraFault.jsx';
import { PadMessage } from './PadMessage.jsx';

/**
 * The camera picture with its aiming frame, pause and torch. The camera is open while `isActive`
 * and the app is in the foreground; its frames count only while `isReading`.
 */
export const Viewfinder = memo(function ViewfinderContent({
  isActive,
  isReading,
  aimColor,
  status,
  onStatus,
  onScan,
}) {
  const styles = useStyles();
  const colors = useColors();
  const { Camera } = usePlatform();
  const isForeground = useIsForeground();
  const [isPaused, setIsPaused] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const [tracker] = useState(createSightingTracker);
  const [viewSize, setViewSize] = useState(null);

  const handleFrame = useCallback(
    frame => {
      if (!isReading) {
        return;
      }
      const code = tracker.trackFrame(listSightings(frame, viewSize ?? frame), Date.now());
      if (code !== null) {
        onScan({ code, source: 'camera' });
      }
    },
    [isReading, tracker, viewSize, onScan],
  );

  function renderOverlay() {
    if (status && status.state !== 'ready') {
      return <CameraFault status={status} onRetry={() => setAttemptCount(attemptCount + 1)} />;
    }
    if (isPaused) {
      const resume = () => setIsPaused(false);
      return <PadMessage icon={Play} title="Camera paused" hint="Tap to resume" onPress={resume} />;
    }
    return (
      <>
        <View
          testID="aim"
          style={[styles.aim, viewSize && getAimSize(viewSize), { borderColor: colors[aimColor] }]}
        />
        <View style={styles.controls}>
          <CameraButton icon={Pause} label="Pause the camera" onPress={() => setIsPaused(true)} />
          {status?.hasTorch && (
            <CameraButton
              icon={Flashlight}
              label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
              isOn={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </>
    );
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.viewfinder]}
      onLayout={event => setViewSize(event.nativeEvent.layout)}
    >
      {isActive && isForeground && !isPaused && (
        <Camera
          key={attemptCount}
          isDecoding={isReading}
          isTorchOn={isTorchOn}
          onFrame={handleFrame}
          onStatus={onStatus}
        />
      )}
      {renderOverlay()}
    </View>
  );
});

function CameraButton({ icon, label, isOn = false, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.buttonFace, isOn && styles.buttonOn]}>
        <Icon icon={icon} color={isOn ? 'onAccent' : 'onSolid'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  viewfinder: { alignItems: 'center', justifyContent: 'center' },
  aim: {
    borderWidth: 3,
    borderRadius: radius.lg,
    // Dims the picture outside the frame, which also keeps a white frame visible on a white label.
    boxShadow: `0 0 0 400px ${colors.viewfinderControl}`,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  button: { padding: (sizes.flowTouch - sizes.touch) / 2, borderRadius: radius.pill },
  buttonFace: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.viewfinderControl,
  },
  buttonOn: { backgroundColor: colors.accent },
}));
