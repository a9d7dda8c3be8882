import { parseArgs } from 'node:util';
import { emailSchema } from '@shelfhand/domain/schemas/auth.js';
import { createTextSchema } from '@shelfhand/domain/schemas/fields.js';
import { warehouseSchema } from '@shelfhand/domain/schemas/masterData.js';
import { z } from 'zod';
import { createWarehouse } from './auth/accounts.js';
import { closeDatabase } from './db/connection.js';
import { unwrapQueryError } from './db/errors.js';
import { openMigratedDatabase } from './db/migrate.js';
import { readDatabaseUrl } from './settings.js';

const USAGE =
  'Usage: npm run admin -- create-warehouse --name NAME --timezone Europe/London ' +
  '--supervisor EMAIL [--supervisor-name NAME]';

const optionsSchema = z.object({
  name: warehouseSchema.shape.name,
  timezone: warehouseSchema.shape.timezone,
  supervisor: emailSchema,
  'supervisor-name': createTextSchema("Enter the supervisor's name.").optional(),
});

function parseCommandLine() {
  const optionNames = Object.keys(optionsSchema.shape);
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(optionNames.map(name => [name, { type: 'string' }])),
  });
  if (positionals.join(' ') !== 'create-warehouse') {
    throw new Error(USAGE);
  }
  const result = optionsSchema.safeParse(values);
  if (!result.success) {
    const lines = result.error.issues.map(issue => `--${issue.path[0]}: ${issue.message}`);
    throw new Error([...lines, USAGE].join('\n'));
  }
  return result.data;
}

async function runCommand() {
  const options = parseCommandLine();
  const db = await openMigratedDatabase(readDatabaseUrl(process.env));
  try {
    const { warehouseId } = await createWarehouse(db, {
      name: options.name,
      timezone: options.timezone,
      supervisorEmail: options.supervisor,
      supervisorName: options['supervisor-name'],
    });
    console.log(`Created ${options.name} (${warehouseId}). ${options.supervisor} can sign in.`);
  } finally {
    await closeDatabase(db);
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(unwrapQueryError(error).message);
  process.exitCode = 1;
}
