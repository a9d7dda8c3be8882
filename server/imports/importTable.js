/**
 * Checks every row before it saves any. An importer has:
 * - `checkRecords(batch)`: validates rows and reports to `faults`;
 * - `listChanges()`: what the file amounts to, each `{action: 'create'|'update'|'none', rowNumber}`;
 * - `describeChange(change)`: `{title, details, replaced?}` for the preview;
 * - `saveChanges(batch)`, the `tables` that it writes, and optionally `finishImport(changes)`.
 */
import { IMPORT_KINDS } from '@shelfhand/domain/imports.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import { recordAudit } from '../audit/record.js';
import { splitIntoBatches } from '../db/batches.js';
import { lockName } from '../db/locks.js';
import { PURCHASE_ORDER, SALES_ORDER } from '../orders/kinds.js';
import { createFaultList } from './faults.js';
import { createItemImporter } from './importers/items.js';
import { createLocationImporter } from './importers/locations.js';
import { createOrderImporter } from './importers/orders.js';
import { createStockImporter } from './importers/stock.js';
import { parseRecords } from './reading/records.js';
import { preferIndexLookups, withFreshStatistics } from './statistics.js';

const PREVIEW_COUNT_PER_ACTION = 10;

const IMPORTER_FACTORIES = {
  items: createItemImporter,
  locations: createLocationImporter,
  stock: createStockImporter,
  'purchase-orders': context => createOrderImporter(context, PURCHASE_ORDER),
  'sales-orders': context => createOrderImporter(context, SALES_ORDER),
};

async function runStage(stage, values, processBatch, onProgress) {
  let doneCount = 0;
  for (const batch of splitIntoBatches(values)) {
    await onProgress({ stage, doneCount, totalCount: values.length });
    await processBatch(batch);
    doneCount += batch.length;
  }
}

function summariseChanges(importer, changes) {
  const groups = ['create', 'update', 'none'].map(action =>
    changes.filter(change => change.action === action),
  );
  const [createdCount, updatedCount, unchangedCount] = groups.map(group => group.length);
  const preview = groups
    .flatMap(group => group.slice(0, PREVIEW_COUNT_PER_ACTION))
    .map(change => ({
      row: change.rowNumber,
      action: change.action,
      ...importer.describeChange(change),
    }));
  return { createdCount, updatedCount, unchangedCount, preview };
}

/** Imports `table` in the transaction `db`, and returns what it did or, with `dryRun`, would do. */
export async function importTable(db, actor, table, { kind, dryRun, decimalMark, onProgress }) {
  if (!dryRun) {
    // Two uploads of one file must not both find their rows to be new.
    await lockName(db, `import:${actor.warehouseId}`);
  }
  await preferIndexLookups(db);
  const faults = createFaultList(table.columns);
  const importer = await IMPORTER_FACTORIES[kind]({ db, actor, faults });
  await runStage(
    'checking',
    parseRecords(table, faults, decimalMark),
    importer.checkRecords,
    onProgress,
  );
  const changes = await importer.listChanges();
  faults.assertEmpty();

  const summary = summariseChanges(importer, changes);
  const writes = changes.filter(change => change.action !== 'none');
  if (!dryRun && writes.length > 0) {
    const saveBatch = withFreshStatistics(db, importer.tables, writes.length, importer.saveChanges);
    await runStage('saving', writes, saveBatch, onProgress);
    const subject = formatCount(writes.length, IMPORT_KINDS[kind].noun);
    await recordAudit(db, actor, {
      action: 'import.completed',
      summary: `Imported ${subject}: ${summary.createdCount} new, ${summary.updatedCount} updated`,
    });
    await importer.finishImport?.(writes);
  }
  const { rows, sheetName, ignoredHeadings } = table;
  return { dryRun, rowCount: rows.length, sheetName, ignoredColumns: ignoredHeadings, ...summary };
}
