import { getBillingPeriod } from '@/lib/billing/billing-period';
import { getWeekday, isWeekend } from '@/lib/billing/local-date';
import type { WalkWithDog } from '@/lib/billing/walk';
import { getPeriodReport, type PeriodReport } from '@/lib/queries/period-report';
import type { QueryContext } from '@/lib/queries/query';
import { useDatabaseQuery, type Loadable } from './use-database-query';

export interface TotalsViewModel {
  report: PeriodReport;
  /** The number of periods from the current one to `report.period`. */
  periodOffset: number;
  /** The counted walks that the calendar does not show because weekends are hidden. */
  hiddenWeekendWalks: WalkWithDog[];
}

async function getTotals(context: QueryContext, periodOffset: number): Promise<TotalsViewModel> {
  const { periodStartDay, weekendMode } = context.settings;
  const period = getBillingPeriod(context.today, periodStartDay, periodOffset);
  const report = await getPeriodReport(context, period);
  const hiddenWeekendWalks = report.walks.filter(
    (walk) =>
      weekendMode === 'hide' && walk.status !== 'skipped' && isWeekend(getWeekday(walk.date)),
  );
  return { report, periodOffset, hiddenWeekendWalks };
}

export function useTotalsViewModel(periodOffset: number): Loadable<TotalsViewModel> {
  const query = useDatabaseQuery(getTotals, periodOffset);
  return query.status === 'ready' ? { status: 'ready', ...query.data } : query;
}
