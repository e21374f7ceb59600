import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import type { DayOverview } from '@/lib/queries/day-overview';
import { DogAvatar } from '../dogs/DogAvatar';
import { FieldMessage } from '../ui/FieldMessage';
import { IllustratedMessage } from '../ui/IllustratedMessage';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';

interface FutureDayProps {
  walks: NonNullable<DayOverview['futureWalks']>;
}

export function FutureDay({ walks }: FutureDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  if (walks.length === 0) {
    return (
      <IllustratedMessage
        icon="calendar-clear-outline"
        title={t('dayEditor.future.emptyTitle')}
        message={t('dayEditor.future.emptyMessage')}
      />
    );
  }
  return (
    <>
      <InsetCard>
        {walks.map(({ dog, slot, price }) => (
          <ListRow
            key={`${dog.id}/${slot}`}
            leading={<DogAvatar color={dog.color} />}
            title={dog.name}
            titleWeight="semibold"
            detail={t(`walk.slot.${slot}`)}
            value={formatAmount(price)}
          />
        ))}
      </InsetCard>
      <FieldMessage
        icon="time-outline"
        color="secondaryText"
        message={t('dayEditor.future.message')}
      />
    </>
  );
}
