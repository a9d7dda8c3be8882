import { signInCodeSchema } from '@shelfhand/domain/schemas/auth.js';
import { z } from 'zod';
import { buildAndroidAssetLinks, buildAppleAssociation } from './associationFiles.js';
import { createAuthenticationOptions } from './authentication.js';
import {
  createRegistrationOptions,
  listPasskeys,
  registerPasskey,
  removePasskey,
} from './registration.js';
import { attestationSchema } from './schemas.js';

export const passkeyRoutes = [
  {
    method: 'post',
    path: '/auth/passkeys/authentication-options',
    summary: 'Get a WebAuthn challenge, to be answered through /auth/verify',
    access: 'public',
    transactional: false,
    async handle({ db, request, services }) {
      await services.limiters.consumeSignInAttempt(request.ip);
      return createAuthenticationOptions(db, services);
    },
  },
  {
    method: 'post',
    path: '/auth/passkeys/registration-options',
    summary: 'Get WebAuthn creation options; needs a one-time code 15 minutes after sign-in',
    access: 'session',
    transactional: false,
    body: z.object({ code: signInCodeSchema.optional() }),
    handle: ({ db, actor, body, request, services }) =>
      createRegistrationOptions(db, services, actor, { code: body.code, ip: request.ip }),
  },
  {
    method: 'post',
    path: '/auth/passkeys',
    summary: 'Register a passkey',
    access: 'session',
    transactional: false,
    body: z.object({ passkey: attestationSchema }),
    handle: ({ db, actor, body, services }) => registerPasskey(db, services, actor, body.passkey),
  },
  {
    method: 'get',
    path: '/auth/passkeys',
    summary: "List the caller's passkeys",
    access: 'session',
    handle: ({ db, actor }) => listPasskeys(db, actor),
  },
  {
    method: 'post',
    path: '/auth/passkeys/:id/remove',
    summary: "Remove one of the caller's passkeys",
    access: 'session',
    transactional: false,
    handle: ({ db, actor, params }) => removePasskey(db, actor, params.id),
  },
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: "List the iOS apps that may use this domain's passkeys",
    access: 'public',
    handle: ({ services }) => buildAppleAssociation(services.settings),
  },
  {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: "List the Android apps that may use this domain's passkeys",
    access: 'public',
    handle: ({ services }) => buildAndroidAssetLinks(services.settings),
  },
];
