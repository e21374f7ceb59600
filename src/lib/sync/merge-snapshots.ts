import { getLocalDate } from '../billing/local-date';

import {
  generateInTransaction,
  type CommandEnvironment,
  type CommandOutcome,
} from '../commands/run-command';
import { upsertDogs } from '../database/dog-repository';
import { insertMissingRewinds } from '../database/rewind-repository';
import { upsertSettings } from '../database/setting-repository';
import type { SqlDriver } from '../database/sql-driver';
import {
  incrementRevision,
  readSyncState,
  upsertMergedSnapshots,
} from '../database/sync-repository';
import { deleteWalksByKey, upsertWalks } from '../database/walk-repository';
import type { ChangedSnapshot } from './cloud-store';
import { keepGeneratedDays } from './keep-generated-days';
import { isPlanEmpty, planMerge, type MergePlan, type RecordArrival } from './plan-merge';
import { readRecords } from './read-records';
import { splitIntoPages } from './record-set';
import type { TimerScope } from './timer-scope';

/** The result is null when the merge brought nothing that the owner can see. */
export type MergeOutcome = CommandOutcome<RecordArrival | null>;

async function writePlan(driver: SqlDriver, plan: MergePlan): Promise<void> {
  const { dogs, walks, settings, rewinds, deletedWalks } = plan;
  // An unchanged revision causes no push, so two phones that agree stop rewriting their snapshots.
  if (isPlanEmpty(plan)) return;

  await upsertDogs(driver, dogs);
  await upsertSettings(driver, settings);
  await insertMissingRewinds(driver, rewinds);
  for (const page of splitIntoPages(deletedWalks)) await deleteWalksByKey(driver, page);
  for (const page of splitIntoPages(walks)) await upsertWalks(driver, page);
  await incrementRevision(driver);
}

/**
 * Merges `snapshots`, records their versions and generates the due walks, in one transaction. The
 * writes are planned beforehand, so that commands queue behind the writes only. When a command
 * commits meanwhile, the plan is made again.
 */
export async function mergeSnapshots(
  environment: CommandEnvironment,
  snapshots: ChangedSnapshot[],
  timers: TimerScope,
): Promise<MergeOutcome> {
  const recordSets = snapshots.map((snapshot) => snapshot.records);
  while (true) {
    const { revision, records } = await readRecords(environment.database, timers);
    const plan = await planMerge(records, recordSets, timers);
    const outcome = await environment.database.transact(async (driver) => {
      if ((await readSyncState(driver)).revision !== revision) return null;
      const today = getLocalDate(environment.clock.getTimestamp(), environment.clock.timeZone);
      await writePlan(driver, keepGeneratedDays(plan, records.dogs, today));
      await upsertMergedSnapshots(driver, snapshots);
      return generateInTransaction(environment, driver);
    });
    if (outcome) {
      const hasArrival = Object.values(plan.arrival).some((count) => count > 0);
      return { ...outcome, result: hasArrival ? plan.arrival : null };
    }
  }
}
