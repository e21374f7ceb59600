import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import type { LocalDate } from '@/lib/billing/local-date';
import { RangeStepper } from '../ui/RangeStepper';

interface MonthStepperProps {
  month: LocalDate;
  onStep(offset: -1 | 1): void;
}

export function MonthStepper({ month, onStep }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <RangeStepper
      title={formatDate(month, 'month', 'always')}
      previousLabel={t('calendar.previousMonth')}
      nextLabel={t('calendar.nextMonth')}
      onStep={onStep}
    />
  );
}
