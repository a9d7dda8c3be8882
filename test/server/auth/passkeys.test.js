import { sql } from 'drizzle-orm';
import { passkeyChallenges, sessions } from '../../../server/db/schema/index.js';
import { createApiClient } from '../../support/client.js';
import { startTestServer } from '../../support/server.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { createAuthenticator, registerPasskey } from './authenticator.js';

const OPTIONS_PATH = '/auth/passkeys/registration-options';
const IOS_APP_ID = 'ABCDE12345.com.shelfhand.app';
const ANDROID_FINGERPRINT = Array(32).fill('AB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;

let server;
let visitor;
let operator;
let supervisor;
let authenticator;

beforeAll(async () => {
  server = await startTestServer({
    env: { IOS_APP_IDS: IOS_APP_ID, ANDROID_CERT_FINGERPRINTS: ANDROID_FINGERPRINT },
  });
  visitor = createApiClient(server.url);
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ operator, supervisor } = await createTestWarehouse(server));
  authenticator = createAuthenticator(server.url);
});

async function createAssertion(overrides, signer = authenticator) {
  const options = await visitor.post('/auth/passkeys/authentication-options');
  return signer.createAssertion(options, overrides);
}

const verifyPasskey = passkey => visitor.request('POST', '/auth/verify', { passkey });

describe('registration', () => {
  test('lists the passkey under the name of its device', async () => {
    await registerPasskey(operator, authenticator);

    const { data } = await operator.get('/auth/passkeys');

    expect(data).toMatchObject([{ name: 'Zebra TC52', lastUsedAt: null }]);
  });

  test.each([
    ['without user verification', { isUserVerified: false }],
    ['from another origin', { origin: 'https://other.example' }],
    ['with an unrequested attestation format', { format: 'android-key' }],
  ])('is refused %s', async (_name, overrides) => {
    expect((await registerPasskey(operator, authenticator, overrides)).status).toBe(422);
  });

  test("is refused with another session's challenge", async () => {
    const passkey = authenticator.createAttestation(await supervisor.post(OPTIONS_PATH));

    expect((await operator.request('POST', '/auth/passkeys', { passkey })).status).toBe(422);
  });

  test("cannot take over another person's credential id", async () => {
    await registerPasskey(supervisor, authenticator);

    expect((await registerPasskey(operator, authenticator)).status).toBe(409);
  });

  describe('in a session older than 15 minutes', () => {
    beforeEach(async () => {
      await server.db.update(sessions).set({ createdAt: sql`now() - interval '16 minutes'` });
    });

    test('requires a mailed code', async () => {
      expect((await operator.request('POST', OPTIONS_PATH)).body.error.code).toBe('code_required');

      await operator.post('/auth/start', { email: operator.email });
      const code = await server.mailbox.waitForCode(operator.email);

      expect((await operator.request('POST', OPTIONS_PATH, { code })).status).toBe(200);
    });

    test('answers an invalid code with 422, since 401 would sign the app out', async () => {
      expect((await operator.request('POST', OPTIONS_PATH, { code: '123456' })).status).toBe(422);
    });
  });
});

describe('sign-in', () => {
  let passkeyId;

  beforeEach(async () => {
    passkeyId = (await registerPasskey(operator, authenticator)).body.id;
  });

  test('starts a session for the owner of the passkey', async () => {
    const { body } = await verifyPasskey(await createAssertion());

    const session = await createApiClient(server.url, body).get('/auth/session');

    expect(session.user.id).toBe(operator.id);
  });

  test('accepts the origin of the configured Android app', async () => {
    const passkey = await createAssertion({ origin: ANDROID_ORIGIN });

    expect((await verifyPasskey(passkey)).status).toBe(200);
  });

  test('uses each challenge once, also when requests race', async () => {
    const passkey = await createAssertion();

    const responses = await Promise.all([passkey, passkey, passkey].map(verifyPasskey));

    expect(responses.map(response => response.status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    ['without user verification', { isUserVerified: false }],
    ['from another origin', { origin: 'https://other.example' }],
  ])('is refused %s', async (_name, overrides) => {
    expect((await verifyPasskey(await createAssertion(overrides))).status).toBe(401);
  });

  test('is refused with the signature of another key', async () => {
    const passkey = await createAssertion({}, createAuthenticator(server.url));
    const { id } = authenticator;

    expect((await verifyPasskey({ ...passkey, id, rawId: id })).status).toBe(401);
  });

  test('is refused when the signature counter decreases', async () => {
    await verifyPasskey(await createAssertion({ counter: 5 }));

    expect((await verifyPasskey(await createAssertion({ counter: 4 }))).status).toBe(401);
  });

  test('is refused after the challenge expires', async () => {
    const passkey = await createAssertion();
    await server.db.update(passkeyChallenges).set({ expiresAt: sql`now() - interval '1 second'` });

    expect((await verifyPasskey(passkey)).status).toBe(401);
  });

  test('is refused after the passkey is removed', async () => {
    await operator.post(`/auth/passkeys/${passkeyId}/remove`);

    expect((await verifyPasskey(await createAssertion())).status).toBe(401);
  });

  test('is refused after its owner is deactivated', async () => {
    await supervisor.patch(`/users/${operator.id}`, { active: false });

    const { body } = await verifyPasskey(await createAssertion());

    expect(body.error.code).toBe('no_warehouse_access');
  });
});

test('the iOS association file lists IOS_APP_IDS', async () => {
  expect(await visitor.get('/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps: [IOS_APP_ID] },
  });
});

test('the Android asset links list the package and its certificate', async () => {
  const [{ relation, target }] = await visitor.get('/.well-known/assetlinks.json');

  expect(relation).toContain('delegate_permission/common.get_login_creds');
  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'com.shelfhand.app',
    sha256_cert_fingerprints: [ANDROID_FINGERPRINT],
  });
});
