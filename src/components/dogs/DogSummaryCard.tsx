import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import { useSession, useSettings } from '@/hooks/use-session';
import type { Dog } from '@/lib/billing/dog';
import { getLocalDate } from '@/lib/billing/local-date';
import { formatSchedule } from '@/lib/format/schedule-formatter';
import { SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { DogAvatar } from './DogAvatar';

interface DogSummaryCardProps {
  dog: Dog;
  /** Adds the date on which the dog was added, to tell it from another of the same name. */
  isNameShared: boolean;
  onPress(): void;
}

export function DogSummaryCard({ dog, isNameShared, onPress }: DogSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const addedDate = getLocalDate(dog.createdAt, useSession().services.clock.timeZone);
  const schedule = formatSchedule(dog.schedule, useSettings().weekendMode, t);
  const detail = isNameShared
    ? t('dogs.scheduleAndAddedDate', { schedule, date: formatDate(addedDate, 'short') })
    : schedule;
  const regularRate = formatAmount(dog.regularRate);
  const secondRate = t('dogs.secondRate', { amount: formatAmount(dog.secondRate) });
  return (
    <InsetCard>
      <ListRow
        aria-label={[dog.name, detail, regularRate, secondRate].join(', ')}
        leading={<DogAvatar color={dog.color} />}
        title={dog.name}
        titleWeight="semibold"
        detail={detail}
        value={
          <View style={styles.rates}>
            <AppText>{regularRate}</AppText>
            <AppText variant="caption" color="secondaryText">
              {secondRate}
            </AppText>
          </View>
        }
        onPress={onPress}
      />
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  rates: {
    alignItems: 'flex-end',
    marginLeft: 'auto',
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
});
