import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/index.js';

/** The brand mark: a barcode standing on a shelf. */
export function Logo({ size = 48 }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.accent} />
        <Path
          d="M11 12h4v18h-4zM17.5 12h2v18h-2zM22 12h5v18h-5zM29.5 12h1.5v18h-1.5zM33 12h4v18h-4z"
          fill={colors.onAccent}
        />
        <Rect x={8} y={33} width={32} height={4} rx={2} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
