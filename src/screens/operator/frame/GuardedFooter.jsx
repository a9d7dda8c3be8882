import { View } from 'react-native';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { Footer } from '../../../components/Footer.jsx';

/**
 * A footer whose buttons take the place of one that was just tapped. While `isGuarded`, it ignores
 * the second tap of a double tap after mounting and after each change of `guardKey`.
 */
export function GuardedFooter({ isGuarded = true, guardKey, children }) {
  return (
    <View>
      <Footer>{children}</Footer>
      {isGuarded && <DoubleTapGuard key={guardKey} />}
    </View>
  );
}
