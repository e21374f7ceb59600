import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations';
import type { SqlDriver } from './sql-driver';

// Walk ids are hashes, so a large write touches every page of their index. With SQLite's default of
// 2,000 KiB, a ten-year restore writes and reads those pages repeatedly.
const MAX_CACHE_KIB = 16_000;

type DatabaseTask<Result> = (driver: SqlDriver) => Promise<Result>;

/**
 * Runs tasks one at a time, in call order. On a shared connection, a statement of an overlapping
 * task would otherwise join an open transaction. A task must not call `read` or `transact`.
 */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  transact<Result>(task: DatabaseTask<Result>): Promise<Result>;
  close(): Promise<void>;
}

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Schema version ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`);
    this.name = 'UnsupportedSchemaError';
  }
}

async function runTransaction<Result>(
  driver: SqlDriver,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await driver.execAsync('BEGIN');
  try {
    const result = await task(driver);
    await driver.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await driver.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(driver: SqlDriver): Promise<void> {
  const [row] = await driver.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) throw new UnsupportedSchemaError(schemaVersion);

  for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
    await runTransaction(driver, () =>
      driver.execAsync(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/** Migrates the schema and takes ownership of `driver`, which it closes on failure. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  try {
    await driver.execAsync(`PRAGMA foreign_keys = ON; PRAGMA cache_size = -${MAX_CACHE_KIB}`);
    await migrateSchema(driver);
  } catch (error) {
    await driver.closeAsync();
    throw error;
  }

  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(driver)),
    transact: (task) => mutex.runExclusive(() => runTransaction(driver, task)),
    close: () => mutex.runExclusive(() => driver.closeAsync()),
  };
}
