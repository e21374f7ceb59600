import type { WalkStatus } from '../billing/walk';
import { applyWalkPatch } from '../billing/walk-edit';
import { listWalkRecordsById, upsertWalks } from '../database/walk-repository';
import type { CommandContext } from './command';

export interface SetWalkStatusInput {
  walkIds: string[];
  /** A walk in any other status is left alone, so a repeated or stale request changes nothing. */
  fromStatus: WalkStatus;
  toStatus: WalkStatus;
}

/** Returns the ids of the walks that changed. */
export async function setWalkStatus(
  { driver, now }: CommandContext,
  { walkIds, fromStatus, toStatus }: SetWalkStatusInput,
): Promise<string[]> {
  const changedWalks = (await listWalkRecordsById(driver, walkIds))
    .filter((walk) => walk.deletedAt === null && walk.status === fromStatus)
    .map((walk) => applyWalkPatch(walk, { status: toStatus }, now));
  await upsertWalks(driver, changedWalks);
  return changedWalks.map((walk) => walk.id);
}
