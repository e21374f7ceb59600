import type { Dog } from '../billing/dog';

type NamedDog = Pick<Dog, 'name'>;

function listDogsNamed(name: string, dogs: NamedDog[]): NamedDog[] {
  const key = name.normalize().toLowerCase();
  return dogs.filter((dog) => dog.name.normalize().toLowerCase() === key);
}

/** Returns whether another of `dogs` has the name of `dog`, ignoring case. */
export function hasSharedName(dog: NamedDog, dogs: NamedDog[]): boolean {
  return listDogsNamed(dog.name, dogs).length > 1;
}

/**
 * Lists, once each, the names that several of `dogs` share. A restore causes this when the owner
 * added a dog again before its records arrived.
 */
export function listDuplicateDogNames(dogs: NamedDog[]): string[] {
  return dogs
    .filter((dog) => hasSharedName(dog, dogs) && listDogsNamed(dog.name, dogs)[0] === dog)
    .map((dog) => dog.name);
}
