import { emailSchema, signInCodeSchema } from '@shelfhand/domain/schemas/auth.js';
import { createOptionalTextSchema } from '@shelfhand/domain/schemas/fields.js';
import { z } from 'zod';
import { pageQuerySchema } from '../http/paging.js';
import { getAccount } from './accounts.js';
import { sendCode } from './codes.js';
import { assertionSchema } from './passkeys/schemas.js';
import { endOtherSessions, endOwnSession, revokeMemberSessions } from './revocation.js';
import { listMemberSessions, listOwnSessions } from './sessionQueries.js';
import { describeUserAgent, MAX_DEVICE_NAME_LENGTH, signIn } from './signIn.js';

const credentialsSchema = z
  .object({
    email: emailSchema.optional(),
    code: signInCodeSchema.optional(),
    passkey: assertionSchema.optional(),
    deviceName: createOptionalTextSchema(MAX_DEVICE_NAME_LENGTH).optional(),
  })
  .refine(body => body.passkey || (body.email && body.code), 'Send email and code, or passkey.');

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/start',
    summary: 'Mail a one-time code; the answer is the same for any address',
    access: 'public',
    transactional: false,
    body: z.object({ email: emailSchema }),
    async handle({ db, body, request, services }) {
      await sendCode(db, services, { email: body.email, ip: request.ip });
      return { sent: true };
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a one-time code or a passkey assertion for a session token',
    access: 'public',
    transactional: false,
    body: credentialsSchema,
    async handle({ db, body, request, services }) {
      await services.limiters.consumeSignInAttempt(request.ip);
      const deviceName = body.deviceName || describeUserAgent(request.get('User-Agent'));
      return signIn(db, services, { ...body, ip: request.ip }, deviceName);
    },
  },
  {
    method: 'get',
    path: '/auth/session',
    summary: "Get the caller's name, role and warehouses",
    access: 'session',
    handle: async ({ db, actor }) => ({
      expiresAt: actor.expiresAt,
      ...(await getAccount(db, actor.userId, actor.warehouseId)),
    }),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the current session',
    access: 'session',
    transactional: false,
    handle: ({ db, actor }) => endOwnSession(db, actor, actor.sessionId),
  },
  {
    method: 'get',
    path: '/auth/sessions',
    summary: "List the caller's sessions",
    access: 'session',
    query: pageQuerySchema,
    handle: ({ db, actor, query }) => listOwnSessions(db, actor, query),
  },
  {
    method: 'post',
    path: '/auth/sessions/end-others',
    summary: "End all of the caller's sessions except the current one",
    access: 'session',
    transactional: false,
    handle: ({ db, actor }) => endOtherSessions(db, actor),
  },
  {
    method: 'post',
    path: '/auth/sessions/:id/end',
    summary: "End one of the caller's sessions",
    access: 'session',
    transactional: false,
    handle: ({ db, actor, params }) => endOwnSession(db, actor, params.id),
  },
  {
    method: 'get',
    path: '/users/:id/sessions',
    summary: "List a member's sessions",
    access: 'supervisor',
    query: pageQuerySchema,
    handle: ({ db, actor, params, query }) => listMemberSessions(db, actor, params.id, query),
  },
  {
    method: 'post',
    path: '/users/:id/sessions/revoke',
    summary: "Revoke all of a member's sessions for this warehouse",
    access: 'supervisor',
    handle: ({ db, actor, params }) => revokeMemberSessions(db, actor, { userId: params.id }),
  },
  {
    method: 'post',
    path: '/users/:id/sessions/:sessionId/revoke',
    summary: "Revoke one of a member's sessions for this warehouse",
    access: 'supervisor',
    handle: ({ db, actor, params }) =>
      revokeMemberSessions(db, actor, { userId: params.id, sessionId: params.sessionId }),
  },
];
