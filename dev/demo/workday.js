// A morning's finished work, and the tasks that are waiting. Orders are quantities by SKU.
import { addMinutes, roundToNearestMinutes } from 'date-fns';
import {
  handOverOrder,
  packOrder,
  pickOrder,
  putAwayOrder,
  receiveOrder,
  submitCount,
} from './floorWork.js';

const PURCHASE = { path: '/purchase-orders', partyField: 'supplierName', qtyField: 'qtyExpected' };
const SALE = { path: '/sales-orders', partyField: 'customerName', qtyField: 'qtyOrdered' };

function buildAssignment(operator, { priority = 2, dueInMinutes } = {}) {
  const dueAt =
    dueInMinutes && roundToNearestMinutes(addMinutes(new Date(), dueInMinutes), { nearestTo: 15 });
  return { assigneeId: operator?.userId, priority, dueAt };
}

/** Creates an order, and releases it if there is an `assignment`. */
async function createOrder(
  { supervisor, itemIds },
  kind,
  [ref, partyName, quantities],
  assignment,
) {
  const lines = Object.entries(quantities).map(([sku, qty]) => ({
    itemId: itemIds[sku],
    [kind.qtyField]: qty,
  }));
  const order = await supervisor.post(kind.path, { ref, [kind.partyField]: partyName, lines });
  if (assignment) {
    await supervisor.post(`${kind.path}/${order.id}/release`, assignment);
  }
  return order;
}

async function seedDeliveries(demo) {
  const { operator, secondOperator } = demo;
  const createDelivery = (order, assignment) => createOrder(demo, PURCHASE, order, assignment);

  const shelved = await createDelivery(
    ['PO-2201', 'Calder Glassworks', { 'GLS-TB-30': 48, 'JAR-GL-05': 24 }],
    buildAssignment(secondOperator),
  );
  await receiveOrder(secondOperator, shelved, { deviations: { 'JAR-GL-05': -2 } });
  await putAwayOrder(secondOperator, shelved);

  const staged = await createDelivery(
    ['PO-2203', 'Ashgrove Woodcraft', { 'BRD-OK-30': 10, 'MIL-PP-18': 12, 'MIL-SA-18': 12 }],
    buildAssignment(operator, { dueInMinutes: 180 }),
  );
  await receiveOrder(operator, staged);

  await createDelivery(
    [
      'PO-2207',
      'Fenwick Supplies',
      { 'MUG-WH-350': 12, 'POT-TE-09': 4, 'VAS-BD-12': 10, 'BNS-HS-01': 7.5 },
    ],
    buildAssignment(operator, { dueInMinutes: 120 }),
  );
  await createDelivery(
    ['PO-2209', 'Loom & Thread', { 'APR-LN-01': 20, 'NAP-LN-40': 60, 'RUN-LN-45': 25 }],
    buildAssignment(null, { dueInMinutes: 300 }),
  );
  await createDelivery(['PO-2210', 'Calder Glassworks', { 'CND-GL-07': 72, 'GLS-CF-10': 18 }]);
}

async function seedShipments(demo) {
  const { operator, secondOperator, courierIds } = demo;
  const createSale = (order, assignment) => createOrder(demo, SALE, order, assignment);

  const shipped = await createSale(
    ['SO-1031', 'The Reading Room', { 'MUG-BL-350': 12, 'CUT-TS-01': 24, 'TEA-EG-01': 1.5 }],
    buildAssignment(secondOperator),
  );
  await pickOrder(secondOperator, shipped, { wrongCode: 'A-01-2' });
  await packOrder(secondOperator, shipped, [6.4, 2.1]);
  await handOverOrder(secondOperator, shipped, {
    courierId: courierIds[0],
    receiverName: 'Dev Patel',
  });

  const short = await createSale(
    ['SO-1034', 'Hotel Marlowe', { 'STD-CK-28': 4, 'NAP-LN-40': 40 }],
    buildAssignment(secondOperator, { dueInMinutes: 240 }),
  );
  await pickOrder(secondOperator, short, { deviations: { 'STD-CK-28': -1 } });

  const packed = await createSale(
    ['SO-1036', 'Corner Bakery', { 'PLT-WH-27': 16, 'PAP-CP-12': 3 }],
    buildAssignment(operator, { dueInMinutes: 360 }),
  );
  await pickOrder(operator, packed);
  await packOrder(operator, packed, [11.2, 4.8]);

  const picked = await createSale(
    ['SO-1039', 'Juniper Kitchen', { 'CAF-GL-08': 2, 'APR-DN-01': 1 }],
    buildAssignment(operator, { dueInMinutes: 240 }),
  );
  await pickOrder(operator, picked);
}

async function seedPicks(demo) {
  const createSale = (order, assignment) => createOrder(demo, SALE, order, assignment);
  await createSale(
    ['SO-1042', 'Harbour Cafe', { 'MUG-BL-350': 2, 'JAR-GL-10': 1, 'TWL-ST-NV': 4 }],
    buildAssignment(demo.operator, { priority: 1, dueInMinutes: 45 }),
  );
  await createSale(
    ['SO-1043', 'Platform Two Coffee', { 'BNS-HS-01': 6, 'SYR-VA-75': 6, 'PAP-LD-01': 2 }],
    buildAssignment(demo.secondOperator, { dueInMinutes: 150 }),
  );
  await createSale(
    ['SO-1044', 'The Reading Room', { 'GLS-LT-35': 12, 'JUG-MK-06': 2 }],
    buildAssignment(null, { dueInMinutes: 330 }),
  );
  await createSale(['SO-1045', 'Hotel Marlowe', { 'KET-PO-10': 20, 'TRY-BC-40': 10 }]);
}

async function seedCounts({ supervisor, operator, secondOperator, shelfIds }) {
  const openCount = (codes, assignment) =>
    supervisor.post('/counts', {
      itemIds: [],
      locationIds: codes.map(code => shelfIds[code]),
      ...assignment,
    });

  const counted = await openCount(['A-01-3', 'A-02-1'], buildAssignment(secondOperator));
  await submitCount(secondOperator, counted, { deviations: { 'BWL-WH-16': -2, 'CUP-ES-08': 1 } });
  await openCount(['B-02-2', 'C-01-3'], buildAssignment(operator, { priority: 3 }));
}

export async function seedWorkday(demo) {
  await seedDeliveries(demo);
  await seedShipments(demo);
  await seedPicks(demo);
  await seedCounts(demo);
}
