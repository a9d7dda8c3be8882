import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { PasskeyError } from '../src/screens/auth/PasskeyError.js';

// A browser reports a cancellation, a timeout and a missing passkey alike, for privacy.
const REASONS_BY_ERROR_NAME = {
  NotAllowedError: 'cancelled',
  AbortError: 'cancelled',
  InvalidStateError: 'duplicate',
  ConstraintError: 'no_screen_lock',
  SecurityError: 'not_configured',
};

function throwPasskeyError(error) {
  throw new PasskeyError(REASONS_BY_ERROR_NAME[error.name]);
}

export const passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: optionsJSON => startRegistration({ optionsJSON }).catch(throwPasskeyError),
  get: optionsJSON => startAuthentication({ optionsJSON }).catch(throwPasskeyError),
};
