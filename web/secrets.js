const CREDENTIALS_KEY = 'shelfhand-credentials';

/** A browser has no keychain, so `{userId, token}` is kept in the origin's localStorage. */
export const secrets = {
  loadCredentials: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
  saveCredentials: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
