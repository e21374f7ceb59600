import type { Dog } from './dog';
import type { LocalDate } from './local-date';
import { groupByDate, type WalkWithDog } from './walk';

export interface DayMarker {
  dog: Dog;
  /** `pending` if any of the dog's walks that day is pending. */
  status: 'pending' | 'confirmed';
}

function getMarkers(dayWalks: WalkWithDog[]): DayMarker[] {
  const dogs = new Set(dayWalks.map((walk) => walk.dog));
  return [...dogs].map((dog) => {
    const isPending = dayWalks.some((walk) => walk.dog === dog && walk.status === 'pending');
    return { dog, status: isPending ? 'pending' : 'confirmed' };
  });
}

/** Returns, for each date, one marker per dog that has a confirmed or pending walk. */
export function getDayMarkers(walks: WalkWithDog[]): Map<LocalDate, DayMarker[]> {
  const walksByDate = groupByDate(walks.filter((walk) => walk.status !== 'skipped'));
  return new Map([...walksByDate].map(([date, dayWalks]) => [date, getMarkers(dayWalks)]));
}
