import { useState } from 'react';
import { getMonthRange, type LocalDate } from '@/lib/billing/local-date';
import { getDayMarkers, type DayMarker } from '@/lib/billing/day-markers';
import { getPeriodReport, type PeriodReport } from '@/lib/queries/period-report';
import type { QueryContext } from '@/lib/queries/query';
import { useDatabaseQuery, type Loadable } from './use-database-query';

interface MonthContent {
  report: PeriodReport;
  markersByDate: Map<LocalDate, DayMarker[]>;
  isCurrentMonth: boolean;
}

interface CalendarViewModel extends MonthContent {
  stepMonth(offset: number): void;
  showCurrentMonth(): void;
}

async function getMonthContent(context: QueryContext, monthOffset: number): Promise<MonthContent> {
  const report = await getPeriodReport(context, getMonthRange(context.today, monthOffset));
  return { report, markersByDate: getDayMarkers(report.walks), isCurrentMonth: monthOffset === 0 };
}

export function useCalendarViewModel(): Loadable<CalendarViewModel> {
  const [monthOffset, setMonthOffset] = useState(0);
  const query = useDatabaseQuery(getMonthContent, monthOffset);
  if (query.status !== 'ready') return query;

  return {
    status: 'ready',
    ...query.data,
    stepMonth: (offset) => setMonthOffset((current) => current + offset),
    showCurrentMonth: () => setMonthOffset(0),
  };
}
