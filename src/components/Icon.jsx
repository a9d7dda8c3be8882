import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/index.js';

/** A decorative Lucide icon. `color` is a palette name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  strokeWidth = 2,
  style,
}) {
  const colors = useColors();
  return (
    <View aria-hidden style={style}>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
