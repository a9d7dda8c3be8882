import { updateSettings } from '../../src/store/sessionThunks.js';
import { stopAllPhones } from './phone.js';
import { startPick } from './pickFixture.js';

afterEach(stopAllPhones);

test('keeps the queue when the session expires, and sends it after the next sign-in', async () => {
  const { standIn, phone, scanMugs, countMugs } = await startPick();
  standIn.expireSessions();
  scanMugs(2);
  await phone.syncNow();
  expect(phone.getSession()).toMatchObject({ isSignedIn: false, hasExpired: true });

  await phone.signIn(standIn.createSession());
  expect(countMugs(standIn)).toBe(2);
});

test("neither shows nor sends one person's queue while another is signed in", async () => {
  const { standIn, phone, network, scanMugs, countMugs, listBatches } = await startPick();
  network.setOnline(false);
  scanMugs(2);
  await phone.signOut();
  network.setOnline(true);
  await phone.signIn(standIn.createSession(standIn.addUser()));
  expect([phone.getQueue(), phone.getWork().tasks, listBatches()]).toEqual([[], [], []]);

  await phone.signOut();
  await phone.signIn(standIn.createSession());
  expect(countMugs(standIn)).toBe(2);
});

test('ignores a late 401 that belongs to the previous session', async () => {
  const { standIn, phone, network } = await startPick();
  network.intercept(async (_request, forward) => {
    network.intercept(null);
    standIn.expireSessions();
    await phone.signIn(standIn.createSession());
    return forward();
  });
  await expect(phone.api.get('/auth/session')).rejects.toMatchObject({ status: 401 });
  expect(phone.getSession().isSignedIn).toBe(true);
});

test('keeps the token out of ordinary storage', async () => {
  const { platform } = await startPick();
  const { token } = await platform.secrets.loadCredentials();
  expect([...platform.storage.state.records.values()].join()).not.toContain(token);
});

test('signing out ends the session on the server and erases the token', async () => {
  const { standIn, phone, platform } = await startPick();
  const { token } = await platform.secrets.loadCredentials();
  await phone.signOut();
  expect(standIn.handleRequest({ method: 'GET', path: '/work', token }).status).toBe(401);
  expect(await platform.secrets.loadCredentials()).toBeNull();
});

test("signs out when the server's address changes", async () => {
  const { phone } = await startPick();
  phone.store.dispatch(updateSettings({ serverUrl: 'https://other.test' }));
  expect(phone.getSession()).toMatchObject({ isSignedIn: false, hasExpired: false });
});

test('sends no token with a request that names another server', async () => {
  const { phone, network } = await startPick();
  await phone.api.get('/health', { baseURL: 'https://other.test' });
  expect(network.requests.at(-1)).toMatchObject({ path: '/health', token: undefined });
});
