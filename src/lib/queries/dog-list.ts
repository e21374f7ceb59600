import type { Dog } from '../billing/dog';
import type { Subtotal } from '../billing/period-totals';
import { listDogs } from '../database/dog-repository';
import { summarizeDogWalks } from '../database/walk-repository';
import type { QueryContext } from './query';

export function getDogList({ driver }: QueryContext): Promise<Dog[]> {
  return listDogs(driver);
}

/** Returns what deleting a dog would remove: its walk count and its confirmed amount. */
export function getDogWalkSubtotal({ driver }: QueryContext, dogId: string): Promise<Subtotal> {
  return summarizeDogWalks(driver, dogId);
}
