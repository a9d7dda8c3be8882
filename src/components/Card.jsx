import { View } from 'react-native';
import { createStyles, radius, shadows, spacing } from '../theme/index.js';
import { Touchable } from './Touchable.jsx';

export function Card({ selected = false, padded = true, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      {...props}
      style={[styles.card, padded && styles.padded, selected && styles.selected, style]}
    />
  );
}

const useStyles = createStyles(colors => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
}));
