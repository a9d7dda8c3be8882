import { Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Draws `children` over the whole window. On iOS a Modal is a view controller, and the app freezes
 * if two are presented or dismissed together, so a window overlay is used there. That overlay would
 * cover a system dialog such as the document viewer: `opensSystemDialog` asks for a Modal instead.
 */
export function Overlay({ label, onRequestClose, opensSystemDialog = false, children }) {
  // Insets are measured again, because the screen beneath may have given its own to a tab bar.
  const content = <SafeAreaProvider>{children}</SafeAreaProvider>;
  if (Platform.OS === 'ios' && !opensSystemDialog) {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
