import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'shelfhand.session';

/** Keeps `{userId, token}` in the Keychain or Keystore, and out of device backups. */
export const secrets = {
  async loadCredentials() {
    const entry = await getGenericPassword({ service });
    return entry ? { userId: entry.username, token: entry.password } : null;
  },
  saveCredentials: ({ userId, token }) =>
    setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearCredentials: () => resetGenericPassword({ service }),
};
