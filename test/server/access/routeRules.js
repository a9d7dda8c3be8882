// Who may call each route, stated independently of the routes' own `access` fields.
// A rule's function takes a populated warehouse and returns a request that succeeds there:
// `ids` fill the path's parameters in order.
import { randomUUID } from 'node:crypto';
import { SUPERVISOR_SAMPLES } from './supervisorSamples.js';

const PATH_WITHOUT_UUID = /^\/(auth|labels|sync)\b/;

const buildScan = ({ pick }) => ({ taskId: pick.id, code: pick.barcode, kind: 'item', qty: 1 });
const buildLineAction = (pick, fields) => ({
  ids: [pick.id],
  body: { lineId: pick.lineId, ...fields },
});

const SAMPLES_BY_AUDIENCE = {
  anyone: {
    'GET /health': null,
    'GET /openapi.json': null,
    'GET /.well-known/apple-app-site-association': null,
    'GET /.well-known/assetlinks.json': null,
    'POST /auth/start': ({ operator }) => ({ body: { email: operator.email } }),
    'POST /auth/verify': ({ operator, credentials }) => ({
      body: { email: operator.email, code: credentials.code },
    }),
    'POST /auth/passkeys/authentication-options': null,
  },
  members: {
    'GET /auth/session': null,
    'GET /auth/sessions': null,
    'GET /auth/passkeys': null,
    'POST /auth/sign-out': null,
    'POST /auth/sessions/end-others': null,
    'POST /auth/passkeys/registration-options': null,
    'GET /work': null,
    'GET /tasks': () => ({ query: { assignee: 'me' } }),
    'GET /codes/changes': null,
    'GET /lookup': ({ item }) => ({ query: { code: item.barcode } }),
    'POST /labels/reusable-totes': () => ({ body: { count: 1 } }),
  },
  ownerAndSupervisors: {
    'GET /tasks/:id': ({ pick }) => ({ ids: [pick.id] }),
    'GET /handovers/:id/manifest': ({ handoverId }) => ({ ids: [handoverId] }),
    'POST /labels/order-tote': ({ pick }) => ({ body: { taskId: pick.id } }),
    'POST /labels/parcels': ({ pack }) => ({ body: { taskId: pack.id, parcelCount: 1 } }),
  },
  owner: {
    'POST /auth/sessions/:id/end': ({ credentials }) => ({ ids: [credentials.sessionId] }),
    'POST /auth/passkeys': ({ credentials }) => ({ body: { passkey: credentials.attestation } }),
    'POST /auth/passkeys/:id/remove': ({ credentials }) => ({ ids: [credentials.passkeyId] }),
    'POST /scans': warehouse => ({ body: buildScan(warehouse) }),
    'POST /sync': warehouse => ({
      body: {
        actions: [{ endpoint: '/scans', body: { ...buildScan(warehouse), uuid: randomUUID() } }],
      },
    }),
    'POST /tasks/:id/start': ({ receive }) => ({ ids: [receive.id] }),
    'POST /tasks/:id/quantity': ({ pick }) => buildLineAction(pick, { qty: 2 }),
    'POST /tasks/:id/short': ({ pick }) => buildLineAction(pick, { reason: 'Empty' }),
    'POST /tasks/:id/skip': ({ pick }) => buildLineAction(pick),
    'POST /tasks/:id/problem': ({ pick }) => buildLineAction(pick, { reason: 'damaged' }),
    'POST /tasks/:id/undo': ({ pick }) => ({ ids: [pick.id], body: { targetUuid: pick.scanUuid } }),
    'POST /tasks/:id/finish': ({ handover, confirmation }) => ({
      ids: [handover.id],
      body: confirmation,
    }),
  },
  supervisors: SUPERVISOR_SAMPLES,
};

const CALLERS_BY_AUDIENCE = {
  anyone: ['nobody', 'operator', 'otherOperator', 'supervisor'],
  members: ['operator', 'otherOperator', 'supervisor'],
  ownerAndSupervisors: ['operator', 'supervisor'],
  owner: ['operator'],
  supervisors: ['supervisor'],
};

function createRule(name, audience, buildSample) {
  const [method, path] = name.split(' ');

  function buildRequest(warehouse) {
    const { ids = [], query = {}, body } = buildSample?.(warehouse) ?? {};
    const needsUuid = method !== 'GET' && typeof body !== 'string' && !PATH_WITHOUT_UUID.test(path);
    return { method, path, ids, query, body: needsUuid ? { ...body, uuid: randomUUID() } : body };
  }

  return { name, allowedCallers: CALLERS_BY_AUDIENCE[audience], buildRequest };
}

export const routeRules = Object.entries(SAMPLES_BY_AUDIENCE).flatMap(([audience, samples]) =>
  Object.entries(samples).map(([name, buildSample]) => createRule(name, audience, buildSample)),
);
