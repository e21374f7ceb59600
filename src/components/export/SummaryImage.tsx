import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import type { Statement } from '@/lib/export/statement';
import { PaletteContext } from '@/theme/palette-context';
import { LIGHT_PALETTE } from '@/theme/palettes';
import { RADII, SPACING } from '@/theme/tokens';
import { DogAvatar } from '../dogs/DogAvatar';
import { AmountText } from '../ui/AmountText';
import { AppText, FontScaleLimitContext } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';

interface SummaryImageProps {
  statement: Statement;
  ref: Ref<View>;
}

const LABEL_PROPS = {
  variant: 'caption',
  weight: 'medium',
  color: 'summarySecondaryText',
} as const;

/** The view that is captured as the image. It ignores the owner's theme and text size. */
export function SummaryImage({ statement, ref }: SummaryImageProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDateRange } = useFormatters();
  const { period, today, dogTotals, grandTotals } = statement;
  const { confirmed, pending } = grandTotals;

  return (
    <PaletteContext value={LIGHT_PALETTE}>
      <FontScaleLimitContext value={1}>
        <View ref={ref} collapsable={false} style={styles.image}>
          <View style={styles.summary}>
            <AppText {...LABEL_PROPS}>
              {t('summaryImage.title', { period: formatDateRange(period, 'short', 'always') })}
            </AppText>
            <AmountText variant="amount" color="summaryText" amount={confirmed.amount} />
            <AppText {...LABEL_PROPS}>
              {t('summaryImage.owed', { count: confirmed.count, date: formatDate(today, 'short') })}
            </AppText>
          </View>
          {dogTotals.length > 0 && (
            <InsetCard>
              {dogTotals.map((totals) => (
                <ListRow
                  key={totals.dog.id}
                  leading={<DogAvatar color={totals.dog.color} />}
                  title={totals.dog.name}
                  titleWeight="semibold"
                  detail={t('figures.counts', {
                    confirmed: totals.confirmed.count,
                    pending: totals.pending.count,
                  })}
                  value={
                    <AppText weight="semibold" style={styles.amount}>
                      {formatAmount(totals.confirmed.amount)}
                    </AppText>
                  }
                />
              ))}
            </InsetCard>
          )}
          <Row style={styles.footer}>
            <AppText variant="caption" color="secondaryText" style={styles.footnote}>
              {pending.count > 0 &&
                t('summaryImage.pending', { amount: formatAmount(pending.amount) })}
            </AppText>
            <Row gap={SPACING.xs}>
              <Icon name="paw" size={14} color="accent" />
              <AppText variant="caption" weight="bold" color="accent">
                {t('common.appName')}
              </AppText>
            </Row>
          </Row>
        </View>
      </FontScaleLimitContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  image: { gap: SPACING.md, padding: SPACING.lg, backgroundColor: LIGHT_PALETTE.background },
  summary: {
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.summary,
    backgroundColor: LIGHT_PALETTE.summary,
  },
  amount: { marginLeft: 'auto' },
  footer: { paddingHorizontal: SPACING.sm },
  footnote: { flex: 1 },
});
