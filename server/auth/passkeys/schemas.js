import { z } from 'zod';

// WebAuthn allows a credential id of 1,023 bytes.
const MAX_CREDENTIAL_ID_LENGTH = 1364;
const MAX_FIELD_LENGTH = 20_000;

const credentialIdSchema = z.string().min(1).max(MAX_CREDENTIAL_ID_LENGTH);
const encodedBytesSchema = z.string().min(1).max(MAX_FIELD_LENGTH);

function createCredentialSchema(responseShape) {
  return z.object({
    id: credentialIdSchema,
    rawId: credentialIdSchema,
    type: z.literal('public-key'),
    response: z.object({ clientDataJSON: encodedBytesSchema, ...responseShape }),
  });
}

/** WebAuthn's RegistrationResponseJSON. */
export const attestationSchema = createCredentialSchema({ attestationObject: encodedBytesSchema });

/** WebAuthn's AuthenticationResponseJSON. */
export const assertionSchema = createCredentialSchema({
  authenticatorData: encodedBytesSchema,
  signature: encodedBytesSchema,
});
