import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import type { Totals } from '@/lib/billing/period-totals';
import { usePalette } from '@/theme/palette-context';
import { RADII, SPACING } from '@/theme/tokens';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

const SIDE_FIGURES = [
  { key: 'pending', color: 'summaryPending' },
  { key: 'projected', color: 'summaryText' },
] as const;

const LABEL_PROPS = {
  variant: 'caption',
  weight: 'medium',
  color: 'summarySecondaryText',
} as const;

interface GrandTotalCardProps {
  totals: Totals;
  isPeriodOver: boolean;
}

export function GrandTotalCard({ totals, isPeriodOver }: GrandTotalCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatAmount } = useFormatters();
  const label = t(isPeriodOver ? 'totals.totalOwed' : 'totals.totalOwedSoFar');
  const walkCount = t('figures.walkCount', { count: totals.confirmed.count });

  return (
    <Row isSpread style={[styles.card, { backgroundColor: palette.summary }]}>
      <View
        accessible
        role="group"
        aria-label={[label, formatAmount(totals.confirmed.amount), walkCount].join(', ')}
        style={styles.column}
      >
        <AppText {...LABEL_PROPS}>{label}</AppText>
        <AmountText variant="title" color="summaryText" amount={totals.confirmed.amount} />
        <AppText {...LABEL_PROPS}>{walkCount}</AppText>
      </View>
      <View style={[styles.column, styles.sideFigures]}>
        {SIDE_FIGURES.map(({ key, color }) => (
          <Row
            key={key}
            style={styles.sideFigure}
            accessible
            role="group"
            aria-label={`${t(`figures.${key}`)}, ${formatAmount(totals[key].amount)}`}
          >
            <AppText {...LABEL_PROPS}>{t(`figures.${key}`)}</AppText>
            <AmountText
              variant="secondary"
              weight="semibold"
              color={color}
              amount={totals[key].amount}
            />
          </Row>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { rowGap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
  column: { maxWidth: '100%' },
  sideFigures: { flexGrow: 1, gap: SPACING.xs },
  sideFigure: { justifyContent: 'flex-end' },
});
