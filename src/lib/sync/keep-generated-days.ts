import type { Dog } from '../billing/dog';
import { getEarlierDate, getLaterDate, type LocalDate } from '../billing/local-date';
import type { MergePlan } from './plan-merge';

/**
 * Another phone's rewind moves `lastGeneratedDate` back here too. If it discarded none of a dog's
 * walks here, this phone generated those days with a correct clock, and generating them again
 * would apply the current schedule to the past. Returns `plan` with the date kept for such dogs.
 */
export function keepGeneratedDays(plan: MergePlan, localDogs: Dog[], today: LocalDate): MergePlan {
  const dogs = plan.dogs.map((dog) => {
    const localDog = localDogs.find(({ id }) => id === dog.id);
    if (!localDog || plan.deletedWalks.some((walk) => walk.dogId === dog.id)) return dog;
    const validDate = getEarlierDate(localDog.lastGeneratedDate, today);
    return { ...dog, lastGeneratedDate: getLaterDate(dog.lastGeneratedDate, validDate) };
  });
  return { ...plan, dogs };
}
