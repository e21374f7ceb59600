import {
  readSyncState,
  updateSyncState,
  upsertMergedSnapshots,
  type SyncState,
} from '../database/sync-repository';
import type { PulledSnapshot } from './cloud-store';
import { isPlanEmpty, planMerge } from './plan-merge';
import type { PullResult } from './pull-snapshots';
import { isDatabaseEmpty, readRecords } from './read-records';
import type { SyncEnvironment } from './sync-environment';
import type { SyncStatus } from './sync-status';

const INSTALLATION_ID_KEY = 'installationId';

/**
 * The id counts only when the database and the flag store agree on it. They differ for a new
 * database, and for one that a backup has copied from a phone that may still be in use.
 */
async function findOwnSnapshot(
  { flagStore }: SyncEnvironment,
  { installationId }: SyncState,
  snapshots: PulledSnapshot[],
): Promise<PulledSnapshot | undefined> {
  if ((await flagStore.getItem(INSTALLATION_ID_KEY)) !== installationId) return undefined;
  return snapshots.find((snapshot) => snapshot.installationId === installationId);
}

async function replaceInstallationId(environment: SyncEnvironment): Promise<string> {
  const installationId = environment.generateId();
  await environment.database.transact((driver) =>
    updateSyncState(driver, {
      installationId,
      pushedRevision: null,
      pushedVersion: null,
      pushedAt: null,
    }),
  );
  await environment.flagStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/** Returns the time of the push. */
async function writeSnapshot(
  { database, cloudStore, clock, timers }: SyncEnvironment,
  installationId: string,
): Promise<number> {
  const { revision, records } = await readRecords(database, timers);
  const version = await cloudStore.push(records, installationId, timers);
  const pushedAt = clock.getTimestamp();
  await database.transact(async (driver) => {
    await updateSyncState(driver, { pushedRevision: revision, pushedVersion: version, pushedAt });
    await upsertMergedSnapshots(driver, [{ installationId, version }]);
  });
  return pushedAt;
}

/** Returns whether the file needs no write, and records its version if only that has changed. */
async function verifySnapshot(
  { database, timers }: SyncEnvironment,
  snapshot: PulledSnapshot,
  state: SyncState,
): Promise<boolean> {
  if (state.pushedRevision !== state.revision) return false;
  // A snapshot that iOS has evicted from the phone is still in the cloud, with no known version.
  const isEvicted = snapshot.state === 'downloading' && snapshot.version === null;
  if (isEvicted || snapshot.version === state.pushedVersion) return true;
  if (snapshot.state !== 'changed') return false;

  // iCloud may change a file's modification time after its upload. Another write would repeat that
  // at every poll, so the content decides: the file is current if the database adds nothing to it.
  const { records } = await readRecords(database, timers);
  if (!isPlanEmpty(await planMerge(snapshot.records, [records], timers))) return false;
  await database.transact((driver) => updateSyncState(driver, { pushedVersion: snapshot.version }));
  return true;
}

/**
 * Writes this installation's snapshot unless it is current. A file is overwritten only when the
 * pull has shown that it holds no usable record that the database lacks. In every other case, a
 * file missing from the listing included, the records go to a new file under a new id.
 */
export async function pushSnapshot(
  environment: SyncEnvironment,
  { snapshots, isMergeDeferred }: PullResult,
  onWriteStart: () => void,
): Promise<SyncStatus> {
  if (await environment.database.read(isDatabaseEmpty)) return { type: 'nothingToSave' };
  const state = await environment.database.read(readSyncState);
  const own = await findOwnSnapshot(environment, state, snapshots);
  if (own && state.pushedAt !== null && (await verifySnapshot(environment, own, state))) {
    return { type: 'saved', savedAt: state.pushedAt };
  }
  if (isMergeDeferred && (own?.state === 'downloading' || own?.state === 'changed')) {
    return { type: 'phoneOnly', cause: 'timeout', savedAt: state.pushedAt };
  }

  onWriteStart();
  const canOverwrite =
    own?.state === 'unchanged' || own?.state === 'changed' || own?.state === 'invalid';
  const installationId = canOverwrite
    ? own.installationId
    : await replaceInstallationId(environment);
  return { type: 'saved', savedAt: await writeSnapshot(environment, installationId) };
}
