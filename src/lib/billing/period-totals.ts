import type { Dog } from './dog';
import { addDays, getLaterDate, type DateRange, type LocalDate } from './local-date';
import type { Amount } from './money';
import type { WeekendMode } from './settings';
import type { Walk, WalkStatus } from './walk';
import { listScheduledWalks } from './walk-generation';

export interface Subtotal {
  count: number;
  amount: Amount;
}

export interface Totals {
  confirmed: Subtotal;
  pending: Subtotal;
  /** Confirmed and pending walks, plus those scheduled after today. */
  projected: Subtotal;
}

export interface DogTotals extends Totals {
  dog: Dog;
}

export interface PeriodTotals {
  dogTotals: DogTotals[];
  grandTotals: Totals;
}

interface PeriodTotalsInput {
  period: DateRange;
  today: LocalDate;
  weekendMode: WeekendMode;
  dogs: Dog[];
  /** The stored walks of `period`, up to `today`. */
  walks: Walk[];
}

export function sumPrices(walks: { price: Amount }[]): Subtotal {
  return { count: walks.length, amount: walks.reduce((sum, walk) => sum + walk.price, 0) };
}

export function sumPricesByStatus(
  walks: Pick<Walk, 'price' | 'status'>[],
  status: WalkStatus,
): Subtotal {
  return sumPrices(walks.filter((walk) => walk.status === status));
}

function addSubtotals(subtotals: Subtotal[]): Subtotal {
  return {
    count: subtotals.reduce((sum, { count }) => sum + count, 0),
    amount: subtotals.reduce((sum, { amount }) => sum + amount, 0),
  };
}

export function sumDogTotals(dogTotals: DogTotals[]): Totals {
  return {
    confirmed: addSubtotals(dogTotals.map((totals) => totals.confirmed)),
    pending: addSubtotals(dogTotals.map((totals) => totals.pending)),
    projected: addSubtotals(dogTotals.map((totals) => totals.projected)),
  };
}

export function calculatePeriodTotals(input: PeriodTotalsInput): PeriodTotals {
  const { period, today, weekendMode, dogs, walks } = input;
  const futureRange = { start: getLaterDate(period.start, addDays(today, 1)), end: period.end };

  const dogTotals = dogs.map((dog) => {
    const dogWalks = walks.filter((walk) => walk.dogId === dog.id);
    const confirmed = sumPricesByStatus(dogWalks, 'confirmed');
    const pending = sumPricesByStatus(dogWalks, 'pending');
    const future = sumPrices(listScheduledWalks(dog, futureRange, weekendMode));
    return { dog, confirmed, pending, projected: addSubtotals([confirmed, pending, future]) };
  });

  return { dogTotals, grandTotals: sumDogTotals(dogTotals) };
}
