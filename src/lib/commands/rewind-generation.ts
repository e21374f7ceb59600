import type { Dog } from '../billing/dog';
import { getNextUpdatedAt } from '../billing/edit-timestamp';
import { listDogs, upsertDogs } from '../database/dog-repository';
import { recordRewinds } from '../database/rewind-repository';
import { deleteUneditedWalksAfter } from '../database/walk-repository';
import type { CommandContext } from './command';

function rewindDog(dog: Dog, { now, today }: CommandContext): Dog {
  if (dog.countFrom <= today) return { ...dog, lastGeneratedDate: today };
  // The dog was added while the clock was ahead, and would get no walks until that date.
  const updatedAt = getNextUpdatedAt(dog.updatedAt, now);
  return { ...dog, lastGeneratedDate: today, countFrom: today, updatedAt };
}

/**
 * Undoes generation that ran while the clock was ahead, so that those days are generated again at
 * the rates that apply then. Walks that the owner edited are kept.
 */
export async function rewindGeneration(context: CommandContext): Promise<void> {
  const { driver, today } = context;
  const dogs = (await listDogs(driver)).filter((dog) => dog.lastGeneratedDate > today);
  await recordRewinds(driver, today);
  await deleteUneditedWalksAfter(driver, today);
  await upsertDogs(
    driver,
    dogs.map((dog) => rewindDog(dog, context)),
  );
}
