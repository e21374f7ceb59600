import { listMergedSnapshots, readSyncState, updateSyncState } from '../database/sync-repository';
import type { PulledSnapshot } from './cloud-store';
import { mergeSnapshots, type MergeOutcome } from './merge-snapshots';
import type { SyncEnvironment } from './sync-environment';

export const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

export interface PullResult {
  snapshots: PulledSnapshot[];
  /** True when nothing was merged, because a snapshot is still downloading. */
  isMergeDeferred: boolean;
}

/** An older snapshot that merged alone would generate walks from a stale schedule. */
async function shouldDeferMerge(
  { database, clock }: SyncEnvironment,
  snapshots: PulledSnapshot[],
): Promise<boolean> {
  const now = clock.getTimestamp();
  const isDownloading = snapshots.some(({ state }) => state === 'downloading');
  const storedStart = (await database.read(readSyncState)).downloadStartedAt;
  // The minimum restarts the timeout when the clock has moved back.
  const downloadStartedAt = isDownloading ? Math.min(storedStart ?? now, now) : null;
  if (downloadStartedAt !== storedStart) {
    await database.transact((driver) => updateSyncState(driver, { downloadStartedAt }));
  }
  return downloadStartedAt !== null && now - downloadStartedAt < DOWNLOAD_TIMEOUT_MS;
}

/** Pulls the cloud's snapshots and merges those that changed. */
export async function pullSnapshots(
  environment: SyncEnvironment,
  onMerge: (outcome: MergeOutcome) => void,
): Promise<PullResult> {
  const { database, cloudStore, timers } = environment;
  const snapshots = await cloudStore.pull(await database.read(listMergedSnapshots), timers);
  const isMergeDeferred = await shouldDeferMerge(environment, snapshots);
  const changedSnapshots = snapshots.filter((snapshot) => snapshot.state === 'changed');
  if (!isMergeDeferred && changedSnapshots.length > 0) {
    onMerge(await mergeSnapshots(environment, changedSnapshots, timers));
  }
  return { snapshots, isMergeDeferred };
}
