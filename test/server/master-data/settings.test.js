import { createItem, createLocation, receiveGoods } from '../../support/scenarios.js';
import { attemptWrite, listField, setUpWarehouse } from '../support.js';

const warehouse = setUpWarehouse();

test("a new name and time zone reach every member's session", async () => {
  const settings = { name: 'Pune DC', timezone: 'Asia/Kolkata' };
  await warehouse.supervisor.patch('/warehouse', settings);
  expect((await warehouse.operator.get('/auth/session')).warehouses).toMatchObject([settings]);
});

test.each(['Europe/Atlantis', '+01:00', ''])('the time zone %j is refused', async timezone => {
  expect(
    (await attemptWrite(warehouse.supervisor, 'PATCH', '/warehouse', { timezone })).status,
  ).toBe(422);
});

test('follow-on tasks stay open when they are not assigned automatically', async () => {
  await warehouse.supervisor.patch('/warehouse', { assignFollowOnTasks: false });
  await createLocation(warehouse);
  const putaway = await receiveGoods(warehouse, [[await createItem(warehouse), 1]]);
  expect(putaway).toMatchObject({ status: 'open', assigneeId: null });
});

test.each([
  ['mumbai', 'Asia/Kolkata'],
  ['New York', 'America/New_York'],
  ['Sweden', 'Europe/Stockholm'],
])('a search for %s finds the time zone %s', async (q, expectedZone) => {
  expect(await listField(warehouse.supervisor, '/time-zones', 'id', { q })).toContain(expectedZone);
});

test('a change is audited with its old and new value', async () => {
  await warehouse.supervisor.patch('/warehouse', { name: 'Pune DC' });
  expect(await listField(warehouse.supervisor, '/audit-events', 'summary')).toContain(
    'Changed the warehouse settings: name from Northgate DC to Pune DC',
  );
});
