import { usePlatform } from '../../hooks/usePlatform.js';
import { useSession } from '../../hooks/useSession.js';
import { useSettings } from '../../hooks/useSettings.js';
import { AddPasskeySheet } from './AddPasskeySheet.jsx';

/** Offers a passkey once, after a person's first sign-in by code on this device. */
export function PasskeyOffer() {
  const { passkeys } = usePlatform();
  const { user } = useSession();
  const [{ passkeyOffers }, updateSettings] = useSettings();
  if (passkeyOffers?.[user?.id] !== 'due' || !passkeys.isSupported()) {
    return null;
  }
  return (
    <AddPasskeySheet
      title="Sign in faster next time"
      cancelLabel="Not now"
      onClose={() => updateSettings({ passkeyOffers: { ...passkeyOffers, [user.id]: 'closed' } })}
    />
  );
}
