import { listDogs, upsertDogs } from '../database/dog-repository';
import { recordRewinds } from '../database/rewind-repository';
import { deleteUneditedWalksAfter } from '../database/walk-repository';
import type { CommandContext } from './command';

/**
 * Undoes generation that ran while the clock was ahead, so that those days are generated again at
 * the rates that apply then. Walks that the owner edited are kept.
 */
export async function rewindGeneration({ driver, today }: CommandContext): Promise<void> {
  const dogs = (await listDogs(driver)).filter((dog) => dog.lastGeneratedDate > today);
  await recordRewinds(driver, today);
  await deleteUneditedWalksAfter(driver, today);
  await upsertDogs(
    driver,
    dogs.map((dog) => ({ ...dog, lastGeneratedDate: today })),
  );
}
