import type { Walk, WalkKey, WalkStatus } from '../billing/walk';
import { applyWalkPatch } from '../billing/walk-edit';
import { listWalkRecordsByKey, upsertWalks } from '../database/walk-repository';
import type { CommandContext } from './command';

export interface SetWalkStatusInput {
  walks: WalkKey[];
  /** A walk in any other status is left alone, so a repeated or stale request changes nothing. */
  fromStatus: WalkStatus;
  toStatus: WalkStatus;
}

/** Returns the walks that changed. */
export async function setWalkStatus(
  { driver, now }: CommandContext,
  { walks, fromStatus, toStatus }: SetWalkStatusInput,
): Promise<Walk[]> {
  const changedWalks = (await listWalkRecordsByKey(driver, walks))
    .filter((walk) => walk.deletedAt === null && walk.status === fromStatus)
    .map((walk) => applyWalkPatch(walk, { status: toStatus }, now));
  await upsertWalks(driver, changedWalks);
  return changedWalks;
}
