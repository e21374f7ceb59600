import { TimeoutError } from 'p-timeout';
import { SignedOutError, type PulledSnapshot, type SnapshotStore } from './cloud-store';
import { decodeSnapshot, encodeSnapshot } from './snapshot-codec';
import type { TimerScope } from './timer-scope';

interface CloudFileStat {
  size: number;
  modifiedAt: number;
}

/** One private cloud directory. Without an account, calls reject with `SignedOutError`. */
export interface CloudFiles {
  listFiles(): Promise<string[]>;
  /** Returns null while the file is still downloading. */
  statFile(name: string): Promise<CloudFileStat | null>;
  readFile(name: string): Promise<string>;
  /** Creates or replaces the file atomically. */
  writeFile(name: string, text: string): Promise<void>;
  subscribeToAccount(listener: () => void): () => void;
}

export const CLOUD_CALL_TIMEOUT_MS = 15_000;
export const MAX_SNAPSHOT_BYTES = 50_000_000;

const FILE_NAME_PATTERN = /^walktab-(.+)\.jsonl$/;

export function getSnapshotFileName(installationId: string): string {
  return `walktab-${installationId}.jsonl`;
}

function formatVersion({ size, modifiedAt }: CloudFileStat): string {
  return `${modifiedAt}/${size}`;
}

export function createFileCloudStore(files: CloudFiles): SnapshotStore {
  // Spares each poll from reading again a file that was refused or whose merge is deferred. It is
  // kept in memory only, so that an updated app reads the files that this version refused.
  const unmergedSnapshots = new Map<string, PulledSnapshot>();
  let previousWrite: Promise<unknown> = Promise.resolve();

  async function pullSnapshot(
    installationId: string,
    mergedVersion: string | undefined,
    timers: TimerScope,
  ): Promise<PulledSnapshot> {
    const name = getSnapshotFileName(installationId);
    let version: string | null = null;
    try {
      // With stat first, a file replaced before the read gets the older version and is read again.
      const stat = await timers.applyTimeout(files.statFile(name), CLOUD_CALL_TIMEOUT_MS);
      if (!stat) return { installationId, version, state: 'downloading' };
      version = formatVersion(stat);
      if (version === mergedVersion) {
        unmergedSnapshots.delete(name);
        return { installationId, version, state: 'unchanged' };
      }
      if (stat.size > MAX_SNAPSHOT_BYTES) return { installationId, version, state: 'tooLarge' };
      const cachedSnapshot = unmergedSnapshots.get(name);
      if (cachedSnapshot?.version === version) return cachedSnapshot;

      const text = await timers.applyTimeout(files.readFile(name), CLOUD_CALL_TIMEOUT_MS);
      const snapshot = { installationId, version, ...(await decodeSnapshot(text, timers)) };
      unmergedSnapshots.set(name, snapshot);
      return snapshot;
    } catch (error) {
      if (error instanceof SignedOutError) throw error;
      // iOS can list a file under its own name and block the read until it has downloaded.
      const state = error instanceof TimeoutError ? 'downloading' : 'readFailed';
      return { installationId, version, state };
    }
  }

  return {
    kind: 'snapshots',
    subscribeToAccount: (listener) => files.subscribeToAccount(listener),

    async pull(mergedSnapshots, timers) {
      const names = await timers.applyTimeout(files.listFiles(), CLOUD_CALL_TIMEOUT_MS);
      const installationIds = names.flatMap((name) => FILE_NAME_PATTERN.exec(name)?.[1] ?? []);
      const snapshots: PulledSnapshot[] = [];
      // Files are decoded one at a time, so that two decoders never run between the same two yields.
      for (const installationId of installationIds) {
        const merged = mergedSnapshots.find((item) => item.installationId === installationId);
        snapshots.push(await pullSnapshot(installationId, merged?.version, timers));
      }
      return snapshots;
    },

    async push(records, installationId, timers) {
      // A write that timed out can still complete, and must not replace this newer snapshot.
      await timers.applyTimeout(previousWrite, CLOUD_CALL_TIMEOUT_MS);
      const name = getSnapshotFileName(installationId);
      const text = await encodeSnapshot(records, timers);
      const size = new TextEncoder().encode(text).length;
      if (size > MAX_SNAPSHOT_BYTES) {
        throw new Error(`Snapshot size ${size} exceeds ${MAX_SNAPSHOT_BYTES} bytes`);
      }

      const write = files.writeFile(name, text);
      previousWrite = write.catch(() => undefined);
      await timers.applyTimeout(write, CLOUD_CALL_TIMEOUT_MS);
      const stat = await timers.applyTimeout(files.statFile(name), CLOUD_CALL_TIMEOUT_MS);
      if (stat?.size !== size) throw new Error(`File ${name} has size ${stat?.size}, not ${size}`);
      return formatVersion(stat);
    },
  };
}
