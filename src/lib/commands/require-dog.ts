import type { Dog } from '../billing/dog';
import { listDogs } from '../database/dog-repository';
import type { SqlDriver } from '../database/sql-driver';
import { CommandError } from './command';

/** Returns the dog, or throws a `dogDeleted` error: a merge can delete it while an editor is open. */
export async function requireDog(driver: SqlDriver, dogId: string): Promise<Dog> {
  const dog = (await listDogs(driver)).find(({ id }) => id === dogId);
  if (!dog) throw new CommandError('dogDeleted', `No dog has dogId ${dogId}`);
  return dog;
}
