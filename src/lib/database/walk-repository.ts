import type { DateRange, LocalDate } from '../billing/local-date';
import type { Subtotal } from '../billing/period-totals';
import type { Walk, WalkKey } from '../billing/walk';
import { DOG_ORDER } from './dog-repository';
import type { SqlDriver, SqlValue } from './sql-driver';
import { buildSelectList, insertRows, type Table } from './table';

type WalkRow = Omit<Walk, 'priceOverridden'> & { priceOverridden: number };

const WALKS_TABLE: Table<Walk> = {
  name: 'walks',
  columns: {
    id: 'id',
    dogId: 'dog_id',
    date: 'date',
    slot: 'slot',
    origin: 'origin',
    price: 'price',
    priceOverridden: 'price_overridden',
    status: 'status',
    note: 'note',
    confirmedAt: 'confirmed_at',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
    deletedAt: 'deleted_at',
  },
};

// CROSS JOIN keeps `walks` as the outer loop, so SQLite searches it by date and not once per dog.
const JOIN_DOGS = 'CROSS JOIN dogs ON dogs.id = walks.dog_id';

const WHERE_KEY_IN = `WHERE (dog_id, date, slot) IN (
  SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)
)`;

/** Returns the parameter of `WHERE_KEY_IN`. */
function serializeKeys(keys: WalkKey[]): string {
  return JSON.stringify(keys.map(({ dogId, date, slot }) => [dogId, date, slot]));
}

async function selectWalks(
  driver: SqlDriver,
  clauses: string,
  parameters: SqlValue[],
): Promise<Walk[]> {
  const rows = await driver.getAllAsync<WalkRow>(
    `SELECT ${buildSelectList(WALKS_TABLE)} FROM walks ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, priceOverridden: row.priceOverridden === 1 }));
}

/** Lists the walks of `range`, ordered by date, dog and slot. */
export function listWalks(driver: SqlDriver, { start, end }: DateRange): Promise<Walk[]> {
  return selectWalks(
    driver,
    `${JOIN_DOGS} WHERE date BETWEEN ? AND ? AND walks.deleted_at IS NULL
     ORDER BY date, ${DOG_ORDER}, slot`,
    [start, end],
  );
}

/** Lists the pending walks up to `today`, newest date first, then by dog and slot. */
export function listPendingWalks(driver: SqlDriver, today: LocalDate): Promise<Walk[]> {
  return selectWalks(
    driver,
    `${JOIN_DOGS} WHERE status = 'pending' AND date <= ? AND walks.deleted_at IS NULL
     ORDER BY date DESC, ${DOG_ORDER}, slot`,
    [today],
  );
}

/** Lists the stored walks among `keys`, tombstones included. */
export function listWalkRecordsByKey(driver: SqlDriver, keys: WalkKey[]): Promise<Walk[]> {
  return selectWalks(driver, WHERE_KEY_IN, [serializeKeys(keys)]);
}

/** Lists the next `limit` walks after the key of `previous`, tombstones included, in key order. */
export function listWalkRecordPage(
  driver: SqlDriver,
  previous: WalkKey | undefined,
  limit: number,
): Promise<Walk[]> {
  const { dogId, date, slot } = previous ?? { dogId: '', date: '', slot: 0 };
  return selectWalks(
    driver,
    'WHERE (dog_id, date, slot) > (?, ?, ?) ORDER BY dog_id, date, slot LIMIT ?',
    [dogId, date, slot, limit],
  );
}

/** Returns the number of a dog's walks, of any date, and the amount of the confirmed ones. */
export async function summarizeDogWalks(driver: SqlDriver, dogId: string): Promise<Subtotal> {
  const [summary] = await driver.getAllAsync<Subtotal>(
    `SELECT count(*) AS count, coalesce(sum(price) FILTER (WHERE status = 'confirmed'), 0) AS amount
     FROM walks WHERE dog_id = ? AND deleted_at IS NULL`,
    [dogId],
  );
  return summary ?? { count: 0, amount: 0 };
}

export function insertMissingWalks(driver: SqlDriver, walks: Walk[]): Promise<void> {
  return insertRows(driver, WALKS_TABLE, walks, 'ignore');
}

export function upsertWalks(driver: SqlDriver, walks: Walk[]): Promise<void> {
  return insertRows(driver, WALKS_TABLE, walks, 'overwrite');
}

export async function deleteDogWalks(driver: SqlDriver, dogId: string): Promise<void> {
  await driver.runAsync('DELETE FROM walks WHERE dog_id = ?', [dogId]);
}

export async function deleteWalksByKey(driver: SqlDriver, keys: WalkKey[]): Promise<void> {
  await driver.runAsync(`DELETE FROM walks ${WHERE_KEY_IN}`, [serializeKeys(keys)]);
}

export async function deleteUneditedWalksAfter(driver: SqlDriver, date: LocalDate): Promise<void> {
  await driver.runAsync('DELETE FROM walks WHERE date > ? AND updated_at IS NULL', [date]);
}
