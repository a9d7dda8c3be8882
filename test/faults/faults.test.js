import { createTestDatabase } from '../support/database.js';
import { runWithFaults } from './faultRun.js';
import { findPostgresDirectory, startPostgresCluster } from './postgresCluster.js';

const RUN_TIMEOUT_MS = 300_000;

// Without PostgreSQL's server programs, the run uses a test database and leaves out the restarts.
const canRestartDatabase = findPostgresDirectory() !== undefined;
const faultNames = `killed servers, cut connections${canRestartDatabase ? ' and database restarts' : ''}`;

describe(`after ${faultNames}`, () => {
  let database;
  let report;

  beforeAll(async () => {
    database = await (canRestartDatabase ? startPostgresCluster() : createTestDatabase());
    report = await runWithFaults({ database, operatorCount: 12, roundCount: 2, seed: 1 });
  }, RUN_TIMEOUT_MS);

  afterAll(() => database.drop());

  test('requests were interrupted and work still went on', () => {
    expect(report.retryCount).toBeGreaterThan(0);
    expect(report.acknowledgedUnitCount).toBeGreaterThan(0);
  });

  test('every acknowledged action is stored exactly once', () => {
    expect(report.mismatchedActions).toEqual([]);
  });

  test('the units booked are the units acknowledged', () => {
    expect(report.bookedUnitCount).toBe(report.acknowledgedUnitCount);
  });

  test('the stock equations hold', () => {
    expect(report.stockViolations).toEqual([]);
  });

  test('nothing is oversold', () => {
    expect(report.oversoldItems).toEqual([]);
  });

  test('no deadlock or other internal error reached a user', () => {
    expect([...report.serverErrors, ...report.unsavedActions]).toEqual([]);
  });
});
