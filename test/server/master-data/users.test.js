import {
  createItem,
  createLocation,
  postScan,
  releaseReceive,
  startTask,
} from '../../support/scenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { attemptWrite, listField, setUpWarehouse } from '../support.js';

const warehouse = setUpWarehouse();

const attemptUpdate = (user, fields) =>
  attemptWrite(warehouse.supervisor, 'PATCH', `/users/${user.id}`, fields);

test('an added user can sign in with the given name and role', async () => {
  const { supervisor, server } = warehouse;
  const email = 'mei@example.com';
  await supervisor.post('/users', {
    email: ' Mei@Example.com',
    displayName: 'Mei',
    role: 'operator',
  });
  await supervisor.request('POST', '/auth/start', { email });
  const { body } = await supervisor.request('POST', '/auth/verify', {
    email,
    code: await server.mailbox.waitForCode(email),
  });
  expect(body.user).toMatchObject({ email, displayName: 'Mei', role: 'operator' });
});

test('an address cannot be added twice', async () => {
  const user = { email: warehouse.operator.email, displayName: 'Twin', role: 'supervisor' };
  expect(await attemptWrite(warehouse.supervisor, 'POST', '/users', user)).toMatchObject({
    status: 409,
    fields: { email: 'Omar Haddad already has this address.' },
  });
});

test('an address cannot be changed', async () => {
  expect((await attemptUpdate(warehouse.operator, { email: 'other@example.com' })).status).toBe(
    422,
  );
});

test('users with the same name are all listed across pages', async () => {
  await warehouse.addUser('operator', { displayName: 'Omar Haddad' });
  const names = await listField(warehouse.supervisor, '/users', 'displayName', { limit: 1 });
  expect(names).toEqual(['Omar Haddad', 'Omar Haddad', 'Sara Lindqvist']);
});

test('reactivation does not revive the sessions that deactivation ended', async () => {
  await attemptUpdate(warehouse.operator, { active: false });
  await attemptUpdate(warehouse.operator, { active: true });
  expect((await warehouse.operator.request('GET', '/work')).status).toBe(401);
});

test('a change in one warehouse leaves the same person in another as they were', async () => {
  const { email } = warehouse.operator;
  const otherWarehouse = await createTestWarehouse(warehouse.server);
  const samePerson = await otherWarehouse.addUser('supervisor', { email, displayName: 'Omar H.' });
  await attemptUpdate(warehouse.operator, { displayName: 'Left', active: false });
  expect(await samePerson.get(`/users/${samePerson.id}`)).toMatchObject({
    displayName: 'Omar H.',
    role: 'supervisor',
    active: true,
  });
});

test.each([{ active: false }, { role: 'supervisor' }])(
  "%j reopens an operator's started task with its quantities",
  async change => {
    const { operator, supervisor } = warehouse;
    const item = await createItem(warehouse);
    await createLocation(warehouse);
    const task = await startTask(operator, await releaseReceive(warehouse, [[item, 5]]));
    await postScan(operator, task, item.barcode);
    await attemptUpdate(operator, change);
    expect(await supervisor.get(`/tasks/${task.id}`)).toMatchObject({
      status: 'open',
      assigneeId: null,
      lines: [{ qtyDone: 1 }],
    });
  },
);

test.each([{ active: false }, { role: 'operator' }])(
  '%j is refused for the only supervisor',
  async change => {
    expect(await attemptUpdate(warehouse.supervisor, change)).toMatchObject({
      status: 422,
      message: expect.stringContaining('only active supervisor'),
    });
  },
);

test('one of two supervisors who step down at once stays a supervisor', async () => {
  const supervisors = [warehouse.supervisor, await warehouse.addUser('supervisor')];
  const answers = await Promise.all(
    supervisors.map(person =>
      attemptWrite(person, 'PATCH', `/users/${person.id}`, { role: 'operator' }),
    ),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 422]);
});
