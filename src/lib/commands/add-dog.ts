import { getCountFromError, type Dog, type NewDog } from '../billing/dog';
import { buildInitialWalks } from '../billing/walk-generation';
import { upsertDogs } from '../database/dog-repository';
import { insertMissingSetting } from '../database/setting-repository';
import { insertMissingWalks } from '../database/walk-repository';
import { CommandError, type CommandContext } from './command';

/** Stores the dog with its walks from `countFrom` through today. */
export async function addDog(context: CommandContext, newDog: NewDog): Promise<Dog> {
  const { driver, now, today, settings } = context;
  const errorCode = getCountFromError(newDog.countFrom, today);
  if (errorCode) {
    throw new CommandError(errorCode, `countFrom ${newDog.countFrom} is out of range on ${today}`);
  }

  const dog: Dog = {
    ...newDog,
    id: context.generateId(),
    lastGeneratedDate: today,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
  await upsertDogs(driver, [dog]);
  await insertMissingWalks(driver, buildInitialWalks(dog, context));
  // Storing the default currency stops a later change of region from relabelling these rates.
  await insertMissingSetting(driver, {
    key: 'currency',
    value: settings.currency,
    createdAt: now,
    updatedAt: null,
  });
  return dog;
}
