import { buildDueWalks } from '../billing/walk-generation';
import { listDogs, upsertDogs } from '../database/dog-repository';
import { insertMissingWalks } from '../database/walk-repository';
import type { CommandContext } from './command';

/** Stores each dog's walks through today. Returns whether any dog had a day due. */
export async function generateDueWalks(context: CommandContext): Promise<boolean> {
  const { driver, today } = context;
  const dueDogs = (await listDogs(driver)).filter((dog) => dog.lastGeneratedDate < today);
  await insertMissingWalks(
    driver,
    dueDogs.flatMap((dog) => buildDueWalks(dog, context)),
  );
  await upsertDogs(
    driver,
    dueDogs.map((dog) => ({ ...dog, lastGeneratedDate: today })),
  );
  return dueDogs.length > 0;
}
