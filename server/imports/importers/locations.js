import { listLocationCodes } from '@shelfhand/domain/codeEntries.js';
import { locationSchema } from '@shelfhand/domain/schemas/masterData.js';
import { ZONE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { locations, stock } from '../../db/schema/index.js';
import {
  assertLocationChangeAllowed,
  getNextPickSequence,
  PICK_SEQUENCE_STEP,
} from '../../master-data/locations.js';
import { createMasterDataImporter } from './masterData.js';

export function createLocationImporter(context) {
  const nextPickSeqByZone = new Map();

  /** Puts a location without a pick sequence after the stored ones and the rows above it. */
  async function completeLocation(location) {
    const { zone } = location;
    const nextPickSeq =
      nextPickSeqByZone.get(zone) ?? (await getNextPickSequence(context.db, context.actor, zone));
    const pickSeq = location.pickSeq ?? nextPickSeq;
    nextPickSeqByZone.set(zone, Math.max(nextPickSeq, pickSeq + PICK_SEQUENCE_STEP));
    return { ...location, pickSeq };
  }

  return createMasterDataImporter(context, {
    table: locations,
    schema: locationSchema,
    fields: ['code', 'barcode', 'zone', 'pickSeq', 'active'],
    keyField: 'code',
    codeFields: ['code', 'barcode'],
    restrictedField: 'zone',
    stockColumn: stock.locationId,
    listCodes: listLocationCodes,
    assertChangeAllowed: assertLocationChangeAllowed,
    needsNoStock: (before, after) => (before.active && !after.active) || before.zone !== after.zone,
    completeRow: completeLocation,
    describeRow: ({ code, barcode, zone, pickSeq }) => [
      ...new Set([code, barcode]),
      ZONE_LABELS[zone],
      `sequence ${pickSeq}`,
    ],
  });
}
