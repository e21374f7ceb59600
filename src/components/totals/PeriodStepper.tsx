import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import { countDaysBetween } from '@/lib/billing/local-date';
import type { PeriodReport } from '@/lib/queries/period-report';
import { RangeStepper } from '../ui/RangeStepper';

interface PeriodStepperProps {
  report: PeriodReport;
  periodOffset: number;
  onStep(offset: -1 | 1): void;
}

export function PeriodStepper({ report, periodOffset, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();

  function describePeriod(): string {
    if (periodOffset < 0) return t('totals.periodsAgo', { count: -periodOffset });
    if (periodOffset > 0) return t('totals.periodsAhead', { count: periodOffset });
    return t('totals.currentPeriod', { count: countDaysBetween(report.today, report.period.end) });
  }

  return (
    <RangeStepper
      title={formatDateRange(report.period, 'short', 'always')}
      detail={describePeriod()}
      previousLabel={t('totals.previousPeriod')}
      nextLabel={t('totals.nextPeriod')}
      onStep={onStep}
    />
  );
}
