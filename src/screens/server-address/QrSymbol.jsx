import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useColors } from '../../theme/index.js';

const QUIET_ZONE_MODULES = 4;

/** Draws `text` as a QR code, dark on light in both themes so that any scanner reads it. */
export function QrSymbol({ text, size }) {
  const colors = useColors();
  const { data: rows, size: moduleCount } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={`QR code for ${text}`}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={2} fill={colors.paper} />
        <Path d={path} fill={colors.ink} />
      </Svg>
    </View>
  );
}
