import { AppProviders } from './AppProviders.jsx';
import { RootNavigator } from './navigation/RootNavigator.jsx';

/** The whole app. `platform` holds the device adapters, from web/ or native/. */
export function App({ platform }) {
  return (
    <AppProviders platform={platform}>
      <RootNavigator />
    </AppProviders>
  );
}
