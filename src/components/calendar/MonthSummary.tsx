import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DogTotals } from '@/lib/billing/period-totals';
import { usePalette } from '@/theme/palette-context';
import { SPACING } from '@/theme/tokens';
import { DogDot } from '../dogs/DogDot';
import { AppText } from '../ui/AppText';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';

const LEGEND_STATUSES = ['confirmed', 'pending'] as const;

interface MonthSummaryProps {
  dogTotals: DogTotals[];
}

/** The legend of the dots, and each dog's counts for the month. */
export function MonthSummary({ dogTotals }: MonthSummaryProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <>
      <Row aria-hidden gap={SPACING.lg} style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <Row key={status}>
            <DogDot color={palette.secondaryText} size={8} isHollow={status === 'pending'} />
            <AppText variant="caption" color="secondaryText">
              {t(`walk.status.${status}`)}
            </AppText>
          </Row>
        ))}
      </Row>
      <InsetCard>
        {dogTotals.map(({ dog, confirmed, pending }) => (
          <ListRow
            key={dog.id}
            leading={<DogDot color={dog.color} />}
            title={dog.name}
            titleWeight="semibold"
            value={t('figures.counts', { confirmed: confirmed.count, pending: pending.count })}
          />
        ))}
      </InsetCard>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', flexWrap: 'wrap' },
});
