const MESSAGES = {
  cancelled: 'The passkey request was cancelled or timed out. You can try again.',
  missing: 'This device has no Shelfhand passkey. Sign in with a code, then add one.',
  duplicate: 'This device already has a passkey for your account.',
  no_screen_lock: 'A passkey needs a screen lock. Set one up on this device, then try again.',
  not_configured: 'Passkeys are not set up for this server. Use an e-mail code.',
  failed: 'Passkeys are not working on this device. Use an e-mail code.',
};

/** What a platform's `passkeys.create` and `passkeys.get` reject with. */
export class PasskeyError extends Error {
  constructor(reason = 'failed') {
    super(MESSAGES[reason]);
    this.name = 'PasskeyError';
  }
}
