import { useEffect } from 'react';
import { AppProviders } from '../../src/AppProviders.jsx';
import { useDraft } from '../../src/hooks/useDraft.js';
import { useMyWork } from '../../src/hooks/useMyWork.js';
import { useSession } from '../../src/hooks/useSession.js';
import { RootNavigator } from '../../src/navigation/RootNavigator.jsx';
import { platform } from '../../web/platform.js';
import { sendMessage, useMessage } from '../messaging.js';
import { PanelCamera, PanelScanner } from './devices.jsx';
import { switchableNetwork } from './switchableNetwork.js';

const framedPlatform = {
  ...platform,
  Camera: PanelCamera,
  KeyboardScanner: PanelScanner,
  network: switchableNetwork,
};

/** Tells the panel who is signed in and which task is open, and takes its sign-ins. */
function PanelLink() {
  const { user, isSignedIn, signIn } = useSession();
  const { tasks } = useMyWork();
  const [routes] = useDraft('routes', []);
  const email = isSignedIn ? user.email : null;
  const openTaskId = routes.at(-1)?.params?.taskId;

  useMessage('signIn', signIn);
  useEffect(() => {
    sendMessage(window.parent, 'appState', { email, tasks, openTaskId });
  }, [email, tasks, openTaskId]);
  return null;
}

export function FramedApp() {
  return (
    <AppProviders platform={framedPlatform}>
      <RootNavigator />
      <PanelLink />
    </AppProviders>
  );
}
