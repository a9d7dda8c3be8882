import { CODE_LIFETIME_MINUTES } from '@shelfhand/domain/signIn.js';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useApiClient } from '../../hooks/useApiClient.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useSession } from '../../hooks/useSession.js';
import { useSettings } from '../../hooks/useSettings.js';

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60_000;

/** Undefined in a browser, where the server reads the name from the user agent. */
function getDeviceName() {
  if (Platform.OS === 'android') {
    return `Shelfhand on ${Platform.constants.Model}`;
  }
  if (Platform.OS === 'ios') {
    return `Shelfhand on ${Platform.isPad ? 'iPad' : 'iPhone'}`;
  }
  return undefined;
}

/**
 * The steps of signing in. `codeRequest` is `{email, sentAt}` while a code is awaited. It is
 * persisted, because a phone may unload the app while its user reads the mail.
 */
export function useSignIn() {
  const api = useApiClient();
  const { passkeys } = usePlatform();
  const { signIn } = useSession();
  const [{ codeRequest, passkeyOffers }, updateSettings] = useSettings();
  const [openedAt] = useState(Date.now);
  const [accessError, setAccessError] = useState(null);

  async function requestCode(email) {
    setAccessError(null);
    await api.post('/auth/start', { email });
    updateSettings({ codeRequest: { email, sentAt: Date.now() } });
  }

  function cancelCodeRequest() {
    updateSettings({ codeRequest: null });
  }

  async function verifyCredentials(credentials) {
    const { data } = await api.post('/auth/verify', {
      ...credentials,
      deviceName: getDeviceName(),
    });
    const offer = credentials.passkey ? 'closed' : (passkeyOffers?.[data.user.id] ?? 'due');
    updateSettings({
      codeRequest: null,
      passkeyOffers: { ...passkeyOffers, [data.user.id]: offer },
    });
    await signIn(data);
  }

  async function signInWithCode(code) {
    try {
      await verifyCredentials({ email: codeRequest.email, code });
    } catch (error) {
      if (error.code !== 'no_warehouse_access') {
        throw error;
      }
      setAccessError(error);
      cancelCodeRequest();
    }
  }

  async function signInWithPasskey() {
    setAccessError(null);
    const { data: options } = await api.post('/auth/passkeys/authentication-options', {});
    await verifyCredentials({ passkey: await passkeys.get(options) });
  }

  return {
    codeRequest:
      codeRequest && openedAt - codeRequest.sentAt < CODE_LIFETIME_MS ? codeRequest : null,
    accessError,
    requestCode,
    cancelCodeRequest,
    signInWithCode,
    signInWithPasskey,
  };
}
