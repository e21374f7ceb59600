import type { SqlDriver } from './sql-driver';
import { buildSelectList, insertRows, type Table } from './table';

/** The single row that relates this database to its snapshot in the cloud. */
export interface SyncState {
  /** Increments in every transaction that may change a record. */
  revision: number;
  /** Names the snapshot that this database writes. Null until the first push. */
  installationId: string | null;
  pushedRevision: number | null;
  pushedVersion: string | null;
  pushedAt: number | null;
  /** The time since which every pull has found a snapshot still downloading. */
  downloadStartedAt: number | null;
}

/** A version of a snapshot whose records the database already includes. */
export interface MergedSnapshot {
  installationId: string;
  version: string;
}

const SYNC_STATE_TABLE: Table<SyncState> = {
  name: 'sync_state',
  columns: {
    revision: 'revision',
    installationId: 'installation_id',
    pushedRevision: 'pushed_revision',
    pushedVersion: 'pushed_version',
    pushedAt: 'pushed_at',
    downloadStartedAt: 'download_started_at',
  },
};

const MERGED_SNAPSHOTS_TABLE: Table<MergedSnapshot> = {
  name: 'merged_snapshots',
  columns: { installationId: 'installation_id', version: 'version' },
};

export async function readSyncState(driver: SqlDriver): Promise<SyncState> {
  const [state] = await driver.getAllAsync<SyncState>(
    `SELECT ${buildSelectList(SYNC_STATE_TABLE)} FROM sync_state`,
    [],
  );
  if (!state) throw new Error('Table sync_state has no row');
  return state;
}

export async function updateSyncState(
  driver: SqlDriver,
  changes: Partial<Omit<SyncState, 'revision'>>,
): Promise<void> {
  const fields = Object.keys(changes) as (keyof SyncState)[];
  const assignments = fields.map((field) => `${SYNC_STATE_TABLE.columns[field]} = ?`);
  await driver.runAsync(`UPDATE sync_state SET ${assignments.join(', ')}`, Object.values(changes));
}

export async function incrementRevision(driver: SqlDriver): Promise<void> {
  await driver.runAsync('UPDATE sync_state SET revision = revision + 1', []);
}

export function listMergedSnapshots(driver: SqlDriver): Promise<MergedSnapshot[]> {
  return driver.getAllAsync<MergedSnapshot>(
    `SELECT ${buildSelectList(MERGED_SNAPSHOTS_TABLE)} FROM merged_snapshots`,
    [],
  );
}

export function upsertMergedSnapshots(
  driver: SqlDriver,
  snapshots: MergedSnapshot[],
): Promise<void> {
  return insertRows(driver, MERGED_SNAPSHOTS_TABLE, snapshots, 'overwrite');
}
