import { Passkey } from 'react-native-passkey';
import { PasskeyError } from '../src/screens/auth/PasskeyError.js';

const REASONS_BY_ERROR_CODE = {
  UserCancelled: 'cancelled',
  TimedOut: 'cancelled',
  NoCredentials: 'missing',
  CredentialAlreadyExists: 'duplicate',
  NoCreateOption: 'no_screen_lock',
  BadConfiguration: 'not_configured',
};

function throwPasskeyError({ error }) {
  throw new PasskeyError(REASONS_BY_ERROR_CODE[error]);
}

/** The library may omit two fields that WebAuthn's JSON form requires. */
function completeCredential(credential) {
  return { ...credential, rawId: credential.id, type: 'public-key' };
}

export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options => Passkey.create(options).then(completeCredential, throwPasskeyError),
  get: options => Passkey.get(options).then(completeCredential, throwPasskeyError),
};
