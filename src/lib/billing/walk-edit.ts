import { getNextUpdatedAt } from './edit-timestamp';
import type { Amount } from './money';
import type { Walk, WalkStatus } from './walk';

/** An omitted field keeps its stored value. */
export interface WalkPatch {
  status?: WalkStatus;
  price?: Amount;
  note?: string | null;
}

export function isWalkChangedBy(walk: Walk, patch: WalkPatch): boolean {
  const { status = walk.status, price = walk.price, note = walk.note } = patch;
  return status !== walk.status || price !== walk.price || note !== walk.note;
}

/** Returns `walk` after the owner's `patch`, applied at the timestamp `now`. */
export function applyWalkPatch(walk: Walk, patch: WalkPatch, now: number): Walk {
  const { status = walk.status, price = walk.price, note = walk.note } = patch;
  return {
    ...walk,
    status,
    price,
    note,
    priceOverridden: walk.priceOverridden || price !== walk.price,
    confirmedAt: status === 'confirmed' ? (walk.confirmedAt ?? now) : null,
    updatedAt: getNextUpdatedAt(walk.updatedAt, now),
  };
}
