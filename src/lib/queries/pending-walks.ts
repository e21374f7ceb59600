import { attachDogs, type WalkWithDog } from '../billing/walk';
import { listDogs } from '../database/dog-repository';
import { listPendingWalks } from '../database/walk-repository';
import type { QueryContext } from './query';

/** Lists the pending walks of every period, newest date first. */
export async function getPendingWalks({ driver, today }: QueryContext): Promise<WalkWithDog[]> {
  return attachDogs(await listPendingWalks(driver, today), await listDogs(driver));
}
