import { MAX_LABELS } from '@shelfhand/domain/labels.js';
import {
  manifestQuerySchema,
  orderLabelsSchema,
  parcelLabelsSchema,
  recordLabelsSchema,
  reusableToteLabelsSchema,
} from '@shelfhand/domain/schemas/labels.js';
import { eq } from 'drizzle-orm';
import { warehouses } from '../db/schema/index.js';
import { createRuleError } from '../http/errors.js';
import { loadManifest } from './manifest.js';
import { listItemLabels, listLocationLabels, listReusableToteLabels } from './masterDataLabels.js';
import { listOrderToteLabels, listParcelLabels } from './orderLabels.js';
import { renderPdf } from './pdf/renderer.js';

async function sendPdf({ db, actor, response }, { fileName, renderer, input }) {
  const [{ warehouseName }] = await db
    .select({ warehouseName: warehouses.name })
    .from(warehouses)
    .where(eq(warehouses.id, actor.warehouseId));
  const pdf = await renderPdf(renderer, { ...input, warehouseName });
  response.attachment(fileName).send(pdf);
}

function repeatLabels(labels, copies) {
  if (labels.length === 0) {
    throw createRuleError('There is nothing to print yet.');
  }
  if (labels.length * copies > MAX_LABELS) {
    throw createRuleError(`Print at most ${MAX_LABELS} labels at a time.`);
  }
  return labels.flatMap(label => Array(copies).fill(label));
}

function createLabelRoute(kind, listLabels, definition) {
  return {
    method: 'post',
    path: `/labels/${kind}`,
    transactional: false,
    produces: 'application/pdf',
    ...definition,
    async handle(context) {
      const { db, actor, body } = context;
      const labels = repeatLabels(await listLabels(db, actor, body), body.copies);
      await sendPdf(context, {
        fileName: `labels-${kind}.pdf`,
        renderer: 'renderLabels',
        input: { labels, kind, paper: body.paper, startPosition: body.startPosition },
      });
    },
  };
}

export const labelRoutes = [
  createLabelRoute('items', listItemLabels, {
    summary: 'Print item labels',
    access: 'supervisor',
    body: recordLabelsSchema,
  }),
  createLabelRoute('locations', listLocationLabels, {
    summary: 'Print location labels',
    access: 'supervisor',
    body: recordLabelsSchema,
  }),
  createLabelRoute('reusable-totes', listReusableToteLabels, {
    summary: 'Print numbered labels for reusable totes',
    access: 'member',
    body: reusableToteLabelsSchema,
  }),
  createLabelRoute('order-tote', listOrderToteLabels, {
    summary: "Print a sales order's tote label",
    access: 'member',
    body: orderLabelsSchema,
  }),
  createLabelRoute('parcels', listParcelLabels, {
    summary: "Print a sales order's parcel labels",
    access: 'member',
    body: parcelLabelsSchema,
  }),
  {
    method: 'get',
    path: '/handovers/:id/manifest',
    summary: "Print a handover's manifest",
    access: 'member',
    query: manifestQuerySchema,
    produces: 'application/pdf',
    async handle(context) {
      const { db, actor, params, query } = context;
      await sendPdf(context, {
        fileName: 'handover-manifest.pdf',
        renderer: 'renderManifest',
        input: { manifest: await loadManifest(db, actor, params.id), paper: query.paper },
      });
    },
  },
];
