import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../src/App.jsx';
import { AppProviders } from '../../../src/AppProviders.jsx';
import { ScreenStack } from '../../../src/navigation/ScreenStack.jsx';
import { storeSession } from '../../stand-in/device.js';
import { createFakePlatform } from './fakePlatform.js';

async function mountRoot(
  renderRoot,
  { standIn, platform = createFakePlatform({ standIn }), user, settings } = {},
) {
  if (user) {
    await storeSession(platform, platform.standIn.createSession(user), settings);
  }
  const { unmountAsync } = await renderAsync(renderRoot(platform));
  await waitFor(() => expect(screen.queryByLabelText('Opening Shelfhand')).not.toBeOnTheScreen());
  return { platform, standIn: platform.standIn, unmount: unmountAsync };
}

/**
 * Mounts the whole app and waits for its first screen. Options: `standIn` or `platform`, and
 * `user` with `settings` to start signed in. Mounting the same `platform` again is a restart.
 */
export function renderApp(options) {
  return mountRoot(platform => <App platform={platform} />, options);
}

/** Mounts a stack of `screens` inside the app's providers. Takes renderApp's options. */
export function renderScreens(screens, options) {
  return mountRoot(
    platform => (
      <AppProviders platform={platform}>
        <ScreenStack screens={screens} />
      </AppProviders>
    ),
    options,
  );
}

export function renderComponent(element, options) {
  return renderScreens({ Subject: () => element }, options);
}
