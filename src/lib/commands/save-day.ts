import type { LocalDate } from '../billing/local-date';
import { buildWalk, getRate, type Walk, type WalkKey } from '../billing/walk';
import { applyWalkPatch, isWalkChangedBy, type WalkPatch } from '../billing/walk-edit';
import { listWalkRecordsByKey, upsertWalks } from '../database/walk-repository';
import { CommandError, type CommandContext } from './command';
import { requireDog } from './require-dog';

export interface WalkChange extends Omit<WalkKey, 'date'> {
  /**
   * `add` creates a confirmed one-off walk at the dog's current rate. If a merge has filled the
   * slot meanwhile, it confirms that walk, so the walk is not billed twice. `update` also revives a
   * walk that a merge has deleted meanwhile. `delete` applies to one-off walks only.
   */
  type: 'add' | 'update' | 'delete';
  patch?: WalkPatch;
}

interface SaveDayInput {
  date: LocalDate;
  /** Applied in order, so an `add` can reuse the slot of an earlier `delete`. */
  changes: WalkChange[];
}

/** Returns the walk to store, or null when `change` leaves the stored walk as it is. */
async function resolveChange(
  { driver, now }: CommandContext,
  key: WalkKey,
  { type, patch = {} }: WalkChange,
): Promise<Walk | null> {
  const [stored] = await listWalkRecordsByKey(driver, [key]);
  const isLive = stored?.deletedAt === null;

  if (type === 'delete') {
    const isDeletable = isLive && stored.origin === 'manual';
    return isDeletable ? { ...applyWalkPatch(stored, {}, now), deletedAt: now } : null;
  }

  const dog = await requireDog(driver, key.dogId);
  if (isLive) {
    const fullPatch: WalkPatch = type === 'add' ? { status: 'confirmed', ...patch } : patch;
    return isWalkChangedBy(stored, fullPatch) ? applyWalkPatch(stored, fullPatch, now) : null;
  }
  if (stored && type === 'update') {
    return { ...applyWalkPatch(stored, patch, now), deletedAt: null };
  }

  const price = getRate(dog, key.slot);
  const walk = buildWalk({ ...key, origin: 'manual', price, status: 'confirmed' }, now);
  // Continuing from the tombstone's timestamp makes the new walk win a merge against it.
  return applyWalkPatch({ ...walk, updatedAt: stored?.updatedAt ?? null }, patch, now);
}

/** Applies the Day editor's `changes`, and writes only the walks that they alter. */
export async function saveDay(
  context: CommandContext,
  { date, changes }: SaveDayInput,
): Promise<void> {
  if (date > context.today) {
    throw new CommandError('dateInFuture', `date ${date} is after today, ${context.today}`);
  }
  for (const change of changes) {
    const key = { dogId: change.dogId, date, slot: change.slot };
    const walk = await resolveChange(context, key, change);
    if (walk) await upsertWalks(context.driver, [walk]);
  }
}
