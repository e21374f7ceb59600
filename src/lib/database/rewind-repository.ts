import type { LocalDate } from '../billing/local-date';
import type { Rewind } from '../billing/rewind';
import type { SqlDriver } from './sql-driver';
import { buildSelectList, insertRows, type Table } from './table';

const REWINDS_TABLE: Table<Rewind> = {
  name: 'rewinds',
  columns: { dogId: 'dog_id', date: 'date', generatedSince: 'generated_since' },
};

export function listRewinds(driver: SqlDriver): Promise<Rewind[]> {
  return driver.getAllAsync<Rewind>(
    `SELECT ${buildSelectList(REWINDS_TABLE)} FROM rewinds ORDER BY dog_id, date, generated_since`,
    [],
  );
}

export function insertMissingRewinds(driver: SqlDriver, rewinds: Rewind[]): Promise<void> {
  return insertRows(driver, REWINDS_TABLE, rewinds, 'ignore');
}

/** Stores a rewind for each dog that is generated past `today`. Call it before deleting walks. */
export async function recordRewinds(driver: SqlDriver, today: LocalDate): Promise<void> {
  await driver.runAsync(
    `INSERT INTO rewinds (dog_id, date, generated_since)
     SELECT id, ?, coalesce(
       (SELECT min(created_at) FROM walks WHERE dog_id = dogs.id AND date > ? AND updated_at IS NULL),
       unixepoch(last_generated_date) * 1000
     )
     FROM dogs WHERE last_generated_date > ? AND deleted_at IS NULL
     ON CONFLICT DO NOTHING`,
    [today, today, today],
  );
}
