import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../theme/index.js';

/** The scan pad's background, which shows whenever the camera's picture does not. */
export const PadGlow = memo(function PadGlowContent() {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={gradientId} r="75%">
          <Stop offset="0" stopColor={colors.viewfinderGlow} />
          <Stop offset="1" stopColor={colors.viewfinder} />
        </RadialGradient>
      </Defs>
      <Rect width="100" height="100" fill={`url(#${gradientId})`} />
    </Svg>
  );
});
