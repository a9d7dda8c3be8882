import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStyles, radius } from '../theme/index.js';
import { Icon } from './Icon.jsx';

/** The box of a checkbox, or with `round` of a radio button. The parent carries the role. */
export function SelectionMark({ checked, round = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, round && styles.round, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={16} strokeWidth={3} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.muted,
    borderRadius: 6,
  },
  round: { borderRadius: radius.pill },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
