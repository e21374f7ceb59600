import type { SettingRecord, Settings } from '../billing/settings';
import type { SqlDriver } from './sql-driver';
import { buildSelectList, insertRows, type Table } from './table';

type SettingRow = Omit<SettingRecord, 'value'> & { value: string };

const SETTINGS_TABLE: Table<SettingRow> = {
  name: 'settings',
  columns: { key: 'key', value: 'value', createdAt: 'created_at', updatedAt: 'updated_at' },
};

export async function listSettingRecords(driver: SqlDriver): Promise<SettingRecord[]> {
  const rows = await driver.getAllAsync<SettingRow>(
    `SELECT ${buildSelectList(SETTINGS_TABLE)} FROM settings ORDER BY key`,
    [],
  );
  return rows.map((row) => ({ ...row, value: JSON.parse(row.value) }));
}

/** A setting has no row until it is stored, and takes its value from `defaults` until then. */
export async function readSettings(driver: SqlDriver, defaults: Settings): Promise<Settings> {
  const records = await listSettingRecords(driver);
  return { ...defaults, ...Object.fromEntries(records.map(({ key, value }) => [key, value])) };
}

function convertToRow(record: SettingRecord): SettingRow {
  return { ...record, value: JSON.stringify(record.value) };
}

export function upsertSettings(driver: SqlDriver, records: SettingRecord[]): Promise<void> {
  return insertRows(driver, SETTINGS_TABLE, records.map(convertToRow), 'overwrite');
}

export function insertMissingSetting(driver: SqlDriver, record: SettingRecord): Promise<void> {
  return insertRows(driver, SETTINGS_TABLE, [convertToRow(record)], 'ignore');
}
