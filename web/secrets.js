const CREDENTIALS_KEY = 'shelfhand-credentials';

/** A browser has no keychain, so `{userId, token}` is kept in the origin's localStorage. */
export const secrets = {
  loadCredentials: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
  async saveCredentials(credentials) {
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    // From sign-in on the origin can hold unsent work, which the browser should not evict.
    navigator.storage?.persist();
  },
  clearCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
