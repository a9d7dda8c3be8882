import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };
const AAGUID = Buffer.alloc(16);

const computeDigest = data => hash('sha256', data, 'buffer');
const encodeBytes = bytes => Buffer.from(bytes).toString('base64url');
const decodeBytes = text => Uint8Array.from(Buffer.from(text, 'base64url'));

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, decodeBytes(x)],
      [cose.COSEKEYS.y, decodeBytes(y)],
    ]),
  );
}

function buildAuthenticatorData(rpId, { isUserVerified = true, counter = 0 }, credentialData = []) {
  const flags =
    FLAGS.userPresent +
    (isUserVerified ? FLAGS.userVerified : 0) +
    (credentialData.length > 0 ? FLAGS.hasCredentialData : 0);
  const counterBytes = Buffer.alloc(4);
  counterBytes.writeUInt32BE(counter);
  return Buffer.concat([computeDigest(rpId), Buffer.of(flags), counterBytes, ...credentialData]);
}

/**
 * A software WebAuthn authenticator with one ES256 credential. `overrides` (`origin`,
 * `isUserVerified`, `counter`, `format`) produce the invalid responses that a browser will not.
 */
export function createAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = encodeBytes(credentialId);

  function buildClientData(type, { challenge }, { origin = defaultOrigin }) {
    return JSON.stringify({ type, challenge, origin });
  }

  function createAttestation(options, overrides = {}) {
    const idLength = Buffer.of(0, credentialId.length);
    const credentialData = [AAGUID, idLength, credentialId, encodeCoseKey(publicKey)];
    const authData = buildAuthenticatorData(options.rp.id, overrides, credentialData);
    const attestation = new Map([
      ['fmt', overrides.format ?? 'none'],
      ['attStmt', new Map()],
      ['authData', Uint8Array.from(authData)],
    ]);
    const response = {
      clientDataJSON: encodeBytes(buildClientData('webauthn.create', options, overrides)),
      attestationObject: encodeBytes(isoCBOR.encode(attestation)),
    };
    return { id, rawId: id, type: 'public-key', response };
  }

  function createAssertion(options, overrides = {}) {
    const clientData = buildClientData('webauthn.get', options, overrides);
    const authData = buildAuthenticatorData(options.rpId, overrides);
    const signedData = Buffer.concat([authData, computeDigest(clientData)]);
    const response = {
      clientDataJSON: encodeBytes(clientData),
      authenticatorData: encodeBytes(authData),
      signature: encodeBytes(sign('sha256', signedData, privateKey)),
    };
    return { id, rawId: id, type: 'public-key', response };
  }

  return { id, createAttestation, createAssertion };
}

/** Runs the registration ceremony as `person` and returns the final response. */
export async function registerPasskey(person, authenticator, overrides) {
  const options = await person.post('/auth/passkeys/registration-options');
  const passkey = authenticator.createAttestation(options, overrides);
  return person.request('POST', '/auth/passkeys', { passkey });
}
