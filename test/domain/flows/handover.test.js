import { findParcelTask } from '@shelfhand/domain/flows/handover.js';
import { createTaskRunner } from './support.js';

const COLLECTION = { courierId: 'courier', receiverName: 'Dana' };

function startHandover(labels = ['P000001-1', 'P000001-2']) {
  const parcels = labels.map(label => ({ label, weightKg: 1 }));
  return createTaskRunner('handover', [], { details: { shipmentId: 'shipment', parcels } });
}

test.each([
  ['scanned twice', 'P000001-1', 'Already scanned'],
  ["of somebody else's task", 'P000002-1', 'Not your parcel'],
  ['that has already gone', 'P000003-1', 'Already gone'],
  ['of a cancelled order', 'P000004-1', 'Order cancelled'],
])('a parcel %s is refused in its own words', (_case, code, expectedTitle) => {
  const handover = startHandover();
  handover.scanCode('P000001-1');
  expect(handover.scanCode(code)).toMatchObject({ result: 'wrong', title: expectedTitle });
});

test('a shipment goes only with all of its parcels', () => {
  const handover = startHandover();
  handover.scanCode('P000001-1');
  expect(handover.applyAction('finish', COLLECTION).message).toBe('1 parcel still to scan.');
});

test.each([
  [{ courierId: undefined }, 'Choose the courier.'],
  [{ receiverName: ' ' }, "Enter the name of the courier's receiver."],
  [{}, 'REF-1 handed to Dana'],
])('Finish with %o answers "%s"', (fields, expectedMessage) => {
  const handover = startHandover(['P000001-1']);
  handover.scanCode('p000001-1');
  expect(handover.applyAction('finish', { ...COLLECTION, ...fields }).message).toBe(
    expectedMessage,
  );
});

test('a parcel leads to its own task in a collection', () => {
  const tasks = [startHandover().task, startHandover(['1Z999']).task];
  expect(findParcelTask(tasks, ']C01z999')).toBe(tasks[1]);
});
