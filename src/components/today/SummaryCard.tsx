import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import type { Amount } from '@/lib/billing/money';
import type { PeriodReport } from '@/lib/queries/period-report';
import { usePalette } from '@/theme/palette-context';
import { RADII, SPACING } from '@/theme/tokens';
import { DogDot } from '../dogs/DogDot';
import { TotalsBar } from '../totals/TotalsBar';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface SummaryCardProps {
  report: PeriodReport;
  onPress(): void;
}

const LABEL_PROPS = {
  variant: 'caption',
  weight: 'medium',
  color: 'summarySecondaryText',
} as const;
const FIGURE_PROPS = { variant: 'heading', weight: 'semibold', color: 'summaryText' } as const;

/** Each figure is its own button, so that a screen reader speaks the three separately. */
export function SummaryCard({ report, onPress }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatAmount, formatDateRange } = useFormatters();
  const { confirmed, pending, projected } = report.grandTotals;

  function getFigureName(label: string, amount: Amount): string {
    return `${label}, ${formatAmount(amount)}`;
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.card, { backgroundColor: palette.summary }]}
    >
      <Row isSpread>
        <AppText aria-hidden {...LABEL_PROPS}>
          {t('figures.owedSoFar')}
        </AppText>
        <AppText {...LABEL_PROPS}>{formatDateRange(report.period, 'short', 'never')}</AppText>
      </Row>
      <Touchable
        aria-label={getFigureName(t('figures.owedSoFar'), confirmed.amount)}
        onPress={onPress}
      >
        <AmountText variant="amount" color="summaryText" amount={confirmed.amount} />
      </Touchable>
      <View style={styles.bar}>
        <TotalsBar
          totals={report.grandTotals}
          confirmedStyle={{ backgroundColor: palette.summaryConfirmed }}
          pendingStyle={{ backgroundColor: palette.summaryPending }}
          trackColor={palette.summaryTrack}
        />
      </View>
      <Row isSpread>
        <Touchable
          aria-label={getFigureName(t('figures.pending'), pending.amount)}
          onPress={onPress}
          style={styles.figure}
        >
          <Row gap={SPACING.xs + SPACING.xxs}>
            <DogDot color={palette.summaryPending} size={8} />
            <AppText {...LABEL_PROPS}>{t('figures.pending')}</AppText>
          </Row>
          <AmountText {...FIGURE_PROPS} amount={pending.amount} />
        </Touchable>
        <Touchable
          aria-label={getFigureName(t('figures.projected'), projected.amount)}
          onPress={onPress}
          style={[styles.figure, styles.trailingFigure]}
        >
          <AppText {...LABEL_PROPS}>{t('figures.projected')}</AppText>
          <AmountText {...FIGURE_PROPS} amount={projected.amount} />
        </Touchable>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.summary,
  },
  bar: { marginTop: SPACING.sm, marginBottom: SPACING.md },
  figure: { maxWidth: '100%' },
  trailingFigure: { alignItems: 'flex-end', marginLeft: 'auto' },
});
