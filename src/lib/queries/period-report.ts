import { getEarlierDate, type DateRange, type LocalDate } from '../billing/local-date';
import { calculatePeriodTotals, type PeriodTotals } from '../billing/period-totals';
import { attachDogs, type WalkWithDog } from '../billing/walk';
import { listDogs } from '../database/dog-repository';
import { listWalks } from '../database/walk-repository';
import type { QueryContext } from './query';

export interface PeriodReport extends PeriodTotals {
  period: DateRange;
  today: LocalDate;
  /** Walks of every status up to `today`, ordered by date, dog and slot. */
  walks: WalkWithDog[];
}

/** Reads the walks and totals of any date range: a billing period, a month or a day. */
export async function getPeriodReport(
  { driver, today, settings }: QueryContext,
  period: DateRange,
): Promise<PeriodReport> {
  const dogs = await listDogs(driver);
  const walks = await listWalks(driver, { ...period, end: getEarlierDate(period.end, today) });
  return {
    period,
    today,
    walks: attachDogs(walks, dogs),
    ...calculatePeriodTotals({ period, today, weekendMode: settings.weekendMode, dogs, walks }),
  };
}
