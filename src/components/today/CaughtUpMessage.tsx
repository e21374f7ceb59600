import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import { addDays, type LocalDate } from '@/lib/billing/local-date';
import { formatList } from '@/lib/format/list-formatter';
import type { TodayOverview } from '@/lib/queries/today-overview';
import { ActionButton } from '../ui/ActionButton';
import { IllustratedMessage } from '../ui/IllustratedMessage';

interface CaughtUpMessageProps {
  overview: TodayOverview;
  onOpenDay(date: LocalDate): void;
}

export function CaughtUpMessage({ overview, onOpenDay }: CaughtUpMessageProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { today, walks } = overview.report;

  function describeNextWalk(): string {
    if (!overview.nextWalkDay) return t('today.caughtUp.noNextWalk');
    const { date, dogs } = overview.nextWalkDay;
    return t('today.caughtUp.nextWalk', {
      names: formatList(
        dogs.map((dog) => dog.name),
        t,
      ),
      day:
        date === addDays(today, 1) ? t('today.caughtUp.tomorrow') : formatDate(date, 'weekdayLong'),
    });
  }

  return (
    <IllustratedMessage
      icon="checkmark"
      title={t('today.caughtUp.title')}
      message={describeNextWalk()}
    >
      {walks.some((walk) => walk.date === today) && (
        <ActionButton
          tone="tinted"
          label={t('today.caughtUp.openToday')}
          onPress={() => onOpenDay(today)}
        />
      )}
    </IllustratedMessage>
  );
}
