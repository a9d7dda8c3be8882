import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { storageFailed } from './connection.js';
import { profileReceived, signedIn, signedOut } from './session.js';
import { settingsUpdated } from './settings.js';

/** Starts a session from the answer to POST /auth/verify. */
export function signIn({ token, user, warehouses }) {
  return async (dispatch, _getState, { platform, persistor }) => {
    dispatch(signedIn({ token, user, warehouses }));
    await Promise.all([
      persistor.flush(),
      platform.secrets
        .saveCredentials({ userId: user.id, token })
        .catch(() => dispatch(storageFailed())),
    ]);
  };
}

/** Ends the session on this device at once, and on the server if it can be reached. */
export function signOut() {
  return async (dispatch, getState, { api, platform, persistor }) => {
    if (getState().token) {
      // Offline, the token is still erased here and expires on the server by itself.
      api.post('/auth/sign-out', {}).catch(() => {});
    }
    dispatch(signedOut());
    await Promise.all([
      persistor.flush(),
      platform.secrets.clearCredentials().catch(() => dispatch(storageFailed())),
    ]);
  };
}

/** Refetches the person's name, roles and warehouses. A failure leaves the stored ones in use. */
export function refreshSession() {
  return async (dispatch, getState, { api }) => {
    const { token } = getState();
    const response = token && (await api.get('/auth/session').catch(() => null));
    if (!response || getState().token !== token) {
      return;
    }
    const { session } = getState();
    const { user, warehouses } = response.data;
    const profile = copyWithStructuralSharing(session, { ...session, user, warehouses });
    if (profile !== session) {
      dispatch(profileReceived(profile));
    }
  };
}

export function updateSettings(patch) {
  return (dispatch, getState) => {
    // A token must never be sent to a server other than the one that issued it.
    if ('serverUrl' in patch && patch.serverUrl !== getState().settings.serverUrl) {
      dispatch(signOut());
    }
    dispatch(settingsUpdated(patch));
  };
}
