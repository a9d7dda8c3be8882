import { View } from 'react-native';
import { createStyles } from '../theme/index.js';
import { Logo } from './Logo.jsx';

/** Continues the system's launch screen while stored state or code is loading. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Opening Shelfhand" style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
