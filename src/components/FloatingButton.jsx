import { StyleSheet } from 'react-native';
import { shadows, spacing } from '../theme/index.js';
import { Button } from './Button.jsx';

export function FloatingButton(props) {
  return <Button {...props} style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    boxShadow: shadows.raised,
  },
});
