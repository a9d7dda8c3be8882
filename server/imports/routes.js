import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import {
  FILE_TOO_LARGE_MESSAGE,
  IMPORT_KINDS,
  MAX_IMPORT_BYTES,
} from '@shelfhand/domain/imports.js';
import { idSchema } from '@shelfhand/domain/schemas/fields.js';
import express from 'express';
import { z } from 'zod';
import { formatCsvHeader, formatCsvRows } from '../exports/csv.js';
import { HttpError } from '../http/errors.js';
import { requestUuidSchema } from '../http/routeSchemas.js';
import { parseInput } from '../http/validation.js';
import { deleteProgress, getProgress } from './progress.js';
import { runImport } from './runner.js';

const importQuerySchema = z.object({
  uuid: idSchema.optional().describe('Required unless dryRun is true.'),
  dryRun: z.stringbool().default(false),
  decimalMark: z.enum(['point', 'comma']).optional().describe('Settles a number such as 1,250.'),
});

// The content says whether a file is CSV or XLSX; phones report its type inconsistently.
const parseRawBody = promisify(express.raw({ limit: MAX_IMPORT_BYTES, type: () => true }));

async function readUpload(request, response) {
  const sizeError = new HttpError(413, 'too_large', FILE_TOO_LARGE_MESSAGE);
  // express.raw() reads all of an oversized body before it reports the error.
  if (Number(request.get('Content-Length')) > MAX_IMPORT_BYTES) {
    throw sizeError;
  }
  try {
    await parseRawBody(request, response);
  } catch (error) {
    throw error.status === 413
      ? sizeError
      : new HttpError(400, 'invalid_input', 'The file did not arrive in full. Try again.');
  }
  return request.body ?? Buffer.alloc(0);
}

async function handleImport(kind, { db, actor, query, request, response, services }) {
  const { uuid = randomUUID(), dryRun, decimalMark } = query;
  if (!dryRun) {
    parseInput(requestUuidSchema, query, { status: 400 });
  }
  const bytes = await readUpload(request, response);
  const { databaseUrl } = services.settings;
  const job = { databaseUrl, actor, uuid, bytes, options: { kind, dryRun, decimalMark } };
  try {
    const { status, body } = await runImport(job);
    response.status(status);
    return body;
  } finally {
    await deleteProgress(db, { userId: actor.userId, uuid });
  }
}

function formatTemplate(columns) {
  const exampleRows = columns[0].examples.map((_, index) =>
    columns.map(column => column.examples[index]),
  );
  return formatCsvHeader(columns.map(column => column.heading)) + formatCsvRows(exampleRows);
}

function createKindRoutes([kind, { label, columns }]) {
  return [
    {
      method: 'post',
      path: `/imports/${kind}`,
      summary: `Import ${label.toLowerCase()} from a CSV or XLSX file, all or nothing`,
      access: 'supervisor',
      query: importQuerySchema,
      transactional: false,
      rawBody: true,
      consumes: ['text/csv', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
      handle: context => handleImport(kind, context),
    },
    {
      method: 'get',
      path: `/imports/${kind}/template`,
      summary: `Get a CSV template for ${label.toLowerCase()}`,
      access: 'supervisor',
      produces: 'text/csv',
      handle({ response }) {
        response.attachment(`${kind}-template.csv`).send(formatTemplate(columns));
      },
    },
  ];
}

export const importRoutes = [
  ...Object.entries(IMPORT_KINDS).flatMap(createKindRoutes),
  {
    method: 'get',
    path: '/imports/:uuid/progress',
    summary: "Get the progress of the caller's running import",
    access: 'supervisor',
    handle: ({ db, actor, params }) => getProgress(db, { userId: actor.userId, uuid: params.uuid }),
  },
];
