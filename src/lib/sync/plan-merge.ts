import { getWalkId, type Walk } from '../billing/walk';
import { mergeRecords } from './merge-records';
import { formatWalkKey, WALK_PAGE_SIZE, type RecordSet, type WalkRecord } from './record-set';
import type { TimerScope } from './timer-scope';

/** What a merge brought that the owner can see. */
export interface RecordArrival {
  addedDogCount: number;
  addedWalkCount: number;
  /** Dogs and walks that were edited or deleted elsewhere, and settings that were chosen there. */
  updatedRecordCount: number;
}

/** The writes that turn the local records into the merged ones. */
export interface MergePlan extends RecordSet {
  walks: Walk[];
  deletedWalks: WalkRecord[];
  arrival: RecordArrival;
}

export function isPlanEmpty({ dogs, walks, settings, rewinds, deletedWalks }: MergePlan): boolean {
  return [dogs, walks, settings, rewinds, deletedWalks].every((rows) => rows.length === 0);
}

interface Revisable {
  updatedAt: number | null;
  deletedAt: number | null;
}

/** Two phones generate the same walk at different times, which is no change to the owner. */
function countArrival(
  arrival: RecordArrival,
  addedCounter: 'addedDogCount' | 'addedWalkCount',
  local: Revisable | undefined,
  merged: Revisable,
): void {
  if (local?.deletedAt !== null) {
    if (merged.deletedAt === null) arrival[addedCounter] += 1;
  } else if (merged.updatedAt !== local.updatedAt || merged.deletedAt !== null) {
    arrival.updatedRecordCount += 1;
  }
}

function planRecordsWithoutWalks(local: RecordSet, snapshots: RecordSet[]): MergePlan {
  const merged = [local, ...snapshots].map(omitWalks).reduce(mergeRecords);
  const dogs = merged.dogs.filter((dog) => !local.dogs.includes(dog));
  const settings = merged.settings.filter((setting) => !local.settings.includes(setting));
  const rewinds = merged.rewinds.filter((rewind) => !local.rewinds.includes(rewind));

  const arrival = {
    addedDogCount: 0,
    addedWalkCount: 0,
    updatedRecordCount: settings.filter((setting) => setting.updatedAt !== null).length,
  };
  for (const dog of dogs) {
    const localDog = local.dogs.find(({ id }) => id === dog.id);
    countArrival(arrival, 'addedDogCount', localDog, dog);
  }
  return { dogs, walks: [], settings, rewinds, deletedWalks: [], arrival };
}

function omitWalks(records: RecordSet): RecordSet {
  return { ...records, walks: [] };
}

function planWalks(plan: MergePlan, localWalks: WalkRecord[], mergedWalks: WalkRecord[]): void {
  const unmatchedWalks = new Map(localWalks.map((walk) => [formatWalkKey(walk), walk]));
  for (const walk of mergedWalks) {
    const key = formatWalkKey(walk);
    const localWalk = unmatchedWalks.get(key);
    unmatchedWalks.delete(key);
    if (walk === localWalk) continue;
    plan.walks.push({ ...walk, id: getWalkId(walk) });
    countArrival(plan.arrival, 'addedWalkCount', localWalk, walk);
  }
  plan.deletedWalks.push(...unmatchedWalks.values());
}

/** Returns, for each month, a copy of `recordSets` that has only the walks of that month. */
function partitionByMonth(recordSets: RecordSet[]): RecordSet[][] {
  const partitions = new Map<string, RecordSet[]>();
  recordSets.forEach(({ walks }, setIndex) => {
    for (const walk of walks) {
      const month = walk.date.slice(0, 'YYYY-MM'.length);
      if (!partitions.has(month)) partitions.set(month, recordSets.map(omitWalks));
      partitions.get(month)?.[setIndex]?.walks.push(walk);
    }
  });
  return Array.from(partitions.values());
}

/** Merges a month at a time, so that a long history does not block the event loop. */
export async function planMerge(
  local: RecordSet,
  snapshots: RecordSet[],
  timers: TimerScope,
): Promise<MergePlan> {
  const plan = planRecordsWithoutWalks(local, snapshots);
  let walkCountSinceYield = 0;
  for (const partition of partitionByMonth([local, ...snapshots])) {
    if (walkCountSinceYield >= WALK_PAGE_SIZE) {
      await timers.yieldToEventLoop();
      walkCountSinceYield = 0;
    }
    planWalks(plan, partition[0]?.walks ?? [], partition.reduce(mergeRecords).walks);
    walkCountSinceYield += partition.reduce((count, { walks }) => count + walks.length, 0);
  }
  return plan;
}
