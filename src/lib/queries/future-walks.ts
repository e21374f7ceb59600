import { addDays } from '../billing/local-date';
import type { Walk } from '../billing/walk';
import { listWalks } from '../database/walk-repository';
import type { QueryContext } from './query';

const MAX_DATE = '9999-12-31';

export interface FutureWalks {
  /** The walks that `rewindGeneration` discards. */
  uneditedWalks: Walk[];
  editedWalks: Walk[];
}

/** Lists the stored walks after today, which exist only when the clock has moved back. */
export async function getFutureWalks({ driver, today }: QueryContext): Promise<FutureWalks> {
  const walks = await listWalks(driver, { start: addDays(today, 1), end: MAX_DATE });
  return {
    uneditedWalks: walks.filter((walk) => walk.updatedAt === null),
    editedWalks: walks.filter((walk) => walk.updatedAt !== null),
  };
}
