import { getBillingPeriod } from '../billing/billing-period';
import type { Dog } from '../billing/dog';
import { addDays, countDaysBetween, listDates, type LocalDate } from '../billing/local-date';
import { sumPrices, type Subtotal } from '../billing/period-totals';
import type { WalkWithDog } from '../billing/walk';
import { listScheduledWalks } from '../billing/walk-generation';
import { getPendingWalks } from './pending-walks';
import { getPeriodReport, type PeriodReport } from './period-report';
import type { QueryContext } from './query';

const DAYS_PER_WEEK = 7;

export interface TodayOverview {
  dogs: Dog[];
  report: PeriodReport;
  /** The previous period, during the current one's first week, if it has a confirmed walk. */
  previousReport: PeriodReport | null;
  pendingWalks: WalkWithDog[];
  /** The pending walks before the current period, which `report` does not count. */
  earlierPending: Subtotal;
  nextWalkDay: { date: LocalDate; dogs: Dog[] } | null;
  /** The last generated date, if it is more than one day ahead. A time zone explains one day. */
  futureGeneratedDate: LocalDate | null;
}

function findNextWalkDay(
  { today, settings }: QueryContext,
  dogs: Dog[],
): TodayOverview['nextWalkDay'] {
  for (const date of listDates({ start: addDays(today, 1), end: addDays(today, DAYS_PER_WEEK) })) {
    const scheduledDogs = dogs.filter(
      (dog) => listScheduledWalks(dog, { start: date, end: date }, settings.weekendMode).length > 0,
    );
    if (scheduledDogs.length > 0) return { date, dogs: scheduledDogs };
  }
  return null;
}

export async function getTodayOverview(context: QueryContext): Promise<TodayOverview> {
  const { today, settings } = context;
  const period = getBillingPeriod(today, settings.periodStartDay);
  const report = await getPeriodReport(context, period);
  const pendingWalks = await getPendingWalks(context);
  const previousReport =
    countDaysBetween(period.start, today) < DAYS_PER_WEEK
      ? await getPeriodReport(context, getBillingPeriod(today, settings.periodStartDay, -1))
      : null;

  const dogs = report.dogTotals.map(({ dog }) => dog);
  const tomorrow = addDays(today, 1);
  const futureDates = dogs.map((dog) => dog.lastGeneratedDate).filter((date) => date > tomorrow);
  return {
    dogs,
    report,
    previousReport: previousReport?.grandTotals.confirmed.count ? previousReport : null,
    pendingWalks,
    earlierPending: sumPrices(pendingWalks.filter((walk) => walk.date < period.start)),
    nextWalkDay: findNextWalkDay(context, dogs),
    futureGeneratedDate: futureDates.sort().at(-1) ?? null,
  };
}
