import type { SqlDriver } from './sql-driver';

/** Maps each field of a record to its column. An overwrite never changes the first column. */
export interface Table<Row> {
  name: string;
  columns: Record<keyof Row, string>;
}

/** Returns a SELECT list that names each column after its field. */
export function buildSelectList<Row>({ name, columns }: Table<Row>): string {
  return Object.entries<string>(columns)
    .map(([field, column]) => `${name}.${column} AS ${field}`)
    .join(', ');
}

/**
 * Inserts all `rows` with one statement. `onConflict` decides whether a row with an existing
 * key overwrites the stored row or is ignored. Booleans are stored as 0 and 1.
 */
export async function insertRows<Row>(
  driver: SqlDriver,
  table: Table<Row>,
  rows: Row[],
  onConflict: 'overwrite' | 'ignore',
): Promise<void> {
  if (rows.length === 0) return;
  const fields = Object.keys(table.columns) as (keyof Row)[];
  const columns = Object.values<string>(table.columns);
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);

  // SQLite's grammar needs a WHERE clause between SELECT and ON CONFLICT.
  await driver.runAsync(
    `INSERT INTO ${table.name} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}
     FROM json_each(?) WHERE true
     ON CONFLICT DO ${onConflict === 'ignore' ? 'NOTHING' : `UPDATE SET ${assignments.join(', ')}`}`,
    [JSON.stringify(rows.map((row) => fields.map((field) => row[field])))],
  );
}
