import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import type { DogTotals } from '@/lib/billing/period-totals';
import { usePalette } from '@/theme/palette-context';
import { SPACING } from '@/theme/tokens';
import { DogDot } from '../dogs/DogDot';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { InsetCard } from '../ui/InsetCard';
import { Row } from '../ui/Row';
import { TotalsBar } from './TotalsBar';

const FIGURES = [
  { key: 'confirmed', color: 'text', alignItems: 'flex-start' },
  { key: 'pending', color: 'pending', alignItems: 'center' },
  { key: 'projected', color: 'secondaryText', alignItems: 'flex-end' },
] as const;

interface DogTotalsCardProps {
  totals: DogTotals;
}

export function DogTotalsCard({ totals }: DogTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatAmount } = useFormatters();
  const { dog } = totals;
  const figures = FIGURES.map((figure) => ({
    ...figure,
    ...totals[figure.key],
    label: t(`figures.count.${figure.key}`, { count: totals[figure.key].count }),
  }));
  const spokenFigures = figures.map(({ label, amount }) => `${label}, ${formatAmount(amount)}`);

  return (
    <InsetCard accessible role="group" aria-label={[dog.name, ...spokenFigures].join(', ')}>
      <View style={styles.content}>
        <Row isSpread style={styles.wrappingRow}>
          <Row gap={SPACING.md}>
            <DogDot color={dog.color} />
            <AppText weight="semibold">{dog.name}</AppText>
          </Row>
          <View style={styles.bar}>
            <TotalsBar
              totals={totals}
              confirmedStyle={{ backgroundColor: dog.color }}
              pendingStyle={{ borderWidth: 1.5, borderColor: dog.color }}
              trackColor={palette.control}
            />
          </View>
        </Row>
        <Row isSpread style={styles.wrappingRow}>
          {figures.map(({ key, color, alignItems, label, amount }) => (
            <View key={key} style={[styles.figure, { alignItems }]}>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
              <AmountText
                weight="semibold"
                color={amount === 0 && key === 'pending' ? 'secondaryText' : color}
                amount={amount}
              />
            </View>
          ))}
        </Row>
      </View>
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },

  bar: { width: '45%', marginLeft: 'auto' },
  wrappingRow: { rowGap: SPACING.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
