import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import type { InvoiceLine } from '@/lib/billing/invoice-check';
import { SPACING } from '@/theme/tokens';
import { DogDot } from '../dogs/DogDot';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

interface InvoiceLinesProps {
  lines: InvoiceLine[];
}

export function InvoiceLines({ lines }: InvoiceLinesProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <Section title={t('invoice.lines')}>
      <InsetCard>
        {lines.length === 0 && <ListRow title={t('invoice.noLines')} />}
        {lines.map(({ dog, price, count, amount }) => (
          <Row key={`${dog.id}/${price}`} accessible gap={SPACING.md} style={styles.line}>
            <DogDot color={dog.color} />
            <Row isSpread style={styles.text}>
              <Row gap={SPACING.xs + SPACING.xxs} style={styles.description}>
                <AppText weight="semibold">{dog.name}</AppText>
                <AppText color="secondaryText">
                  {t('invoice.line', { count, price: formatAmount(price) })}
                </AppText>
              </Row>
              <AmountText amount={amount} />
            </Row>
          </Row>
        ))}
      </InsetCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 50, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  description: { flexWrap: 'wrap', flexGrow: 1, flexBasis: '55%' },
});
