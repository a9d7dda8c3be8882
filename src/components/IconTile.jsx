import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/index.js';
import { Icon } from './Icon.jsx';

export function IconTile({ icon, tone = 'neutral', size = 46 }) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: Math.round(size / 4) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
