import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import { useSettings } from '@/hooks/use-session';
import type { Dog } from '@/lib/billing/dog';
import { formatSchedule } from '@/lib/format/schedule-formatter';
import { SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { DogAvatar } from './DogAvatar';

interface DogSummaryCardProps {
  dog: Dog;
  onPress(): void;
}

export function DogSummaryCard({ dog, onPress }: DogSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const schedule = formatSchedule(dog.schedule, useSettings().weekendMode, t);
  const regularRate = formatAmount(dog.regularRate);
  const secondRate = t('dogs.secondRate', { amount: formatAmount(dog.secondRate) });
  return (
    <InsetCard>
      <ListRow
        aria-label={[dog.name, schedule, regularRate, secondRate].join(', ')}
        leading={<DogAvatar color={dog.color} />}
        title={dog.name}
        titleWeight="semibold"
        detail={schedule}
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
  rates: { alignItems: 'flex-end', maxWidth: '100%', paddingVertical: SPACING.xs },
});
