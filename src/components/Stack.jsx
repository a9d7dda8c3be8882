import { View } from 'react-native';
import { spacing } from '../theme/index.js';

export function Stack({ gap = 'md', style, ...props }) {
  return <View {...props} style={[{ gap: spacing[gap] }, style]} />;
}
