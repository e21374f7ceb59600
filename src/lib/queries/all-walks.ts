import { attachDogs, type WalkWithDog } from '../billing/walk';
import { listDogs } from '../database/dog-repository';
import { listWalks } from '../database/walk-repository';
import type { QueryContext } from './query';

const MIN_DATE = '0000-01-01';

/** Lists every walk up to today, ordered by date, dog and slot. */
export async function getAllWalks({ driver, today }: QueryContext): Promise<WalkWithDog[]> {
  return attachDogs(
    await listWalks(driver, { start: MIN_DATE, end: today }),
    await listDogs(driver),
  );
}
