import { and, eq, inArray, ne } from 'drizzle-orm';
import { createWarehouse } from '../../server/auth/accounts.js';
import { lockWarehouse } from '../../server/db/locks.js';
import { memberships, users, warehouses } from '../../server/db/schema/index.js';
import { runTransaction } from '../../server/db/transaction.js';
import { recordMovements } from '../../server/stock/ledger.js';
import { openApiClient } from './apiClient.js';
import {
  DEMO_COURIER_NAMES,
  DEMO_FLOOR_LOCATIONS,
  DEMO_ITEMS,
  DEMO_RACK,
  DEMO_SHELF_CODES,
} from './catalogue.js';
import { OPERATOR, SECOND_OPERATOR, SUPERVISOR } from './people.js';
import { seedWorkday } from './workday.js';

// The warehouse gets its real name last, so that an interrupted seed can be recognised.
const DRAFT_NAME = 'Unfinished demo';
const ITEMS_PER_SHELF = 2;

export async function hasDemoWarehouse(db) {
  const rows = await db
    .select()
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(warehouses, eq(warehouses.id, memberships.warehouseId))
    .where(and(eq(users.email, SUPERVISOR.email), ne(warehouses.name, DRAFT_NAME)));
  return rows.length > 0;
}

/** The ledger is append-only, so what an interrupted seed left is hidden and not deleted. */
function hideDraftWarehouses(db) {
  const draftIds = db
    .select({ id: warehouses.id })
    .from(warehouses)
    .where(eq(warehouses.name, DRAFT_NAME));
  return db
    .update(memberships)
    .set({ active: false })
    .where(inArray(memberships.warehouseId, draftIds));
}

function createEmptyWarehouse(db, name) {
  return createWarehouse(db, {
    name,
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    supervisorEmail: SUPERVISOR.email,
    supervisorName: SUPERVISOR.displayName,
  });
}

async function seedMasterData(supervisor) {
  const itemIds = {};
  for (const { sku, name, unit, barcode, barcodes } of DEMO_ITEMS) {
    itemIds[sku] = (await supervisor.post('/items', { sku, name, unit, barcode, barcodes })).id;
  }
  for (const location of DEMO_FLOOR_LOCATIONS) {
    await supervisor.post('/locations', location);
  }
  const rack = await supervisor.post('/locations/rack', DEMO_RACK);
  const shelfIds = Object.fromEntries(
    DEMO_SHELF_CODES.map((code, index) => [code, rack.ids[index]]),
  );
  const couriers = await Promise.all(
    DEMO_COURIER_NAMES.map(name => supervisor.post('/couriers', { name })),
  );
  return { itemIds, shelfIds, courierIds: couriers.map(courier => courier.id) };
}

function seedOpeningStock(db, actor, { itemIds, shelfIds }) {
  const movements = DEMO_ITEMS.filter(item => item.openingQty > 0).map((item, index) => ({
    itemId: itemIds[item.sku],
    locationId: shelfIds[DEMO_SHELF_CODES[Math.floor(index / ITEMS_PER_SHELF)]],
    qty: item.openingQty,
    reason: 'opening',
  }));
  return runTransaction(db, async tx => {
    await lockWarehouse(tx, actor.warehouseId, 'exclusive');
    await recordMovements(tx, actor, movements);
  });
}

/** Builds a working warehouse through `server`, and an empty one. Returns the id of the first. */
export async function seedDemoWarehouse(server) {
  await hideDraftWarehouses(server.db);
  const actor = await createEmptyWarehouse(server.db, DRAFT_NAME);
  const supervisor = await openApiClient(server, actor);

  async function addOperator({ email, displayName, role }) {
    const user = await supervisor.post('/users', { email, displayName, role });
    return openApiClient(server, { ...actor, userId: user.id });
  }

  const people = {
    supervisor,
    operator: await addOperator(OPERATOR),
    secondOperator: await addOperator(SECOND_OPERATOR),
  };
  const masterData = await seedMasterData(supervisor);
  await seedOpeningStock(server.db, actor, masterData);
  await seedWorkday({ ...people, ...masterData });
  await supervisor.patch('/warehouse', { name: 'North Depot' });
  await Promise.all(Object.values(people).map(person => person.post('/auth/sign-out')));
  await createEmptyWarehouse(server.db, 'South Annex');
  return actor.warehouseId;
}
