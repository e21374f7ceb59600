import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import type { Amount } from '@/lib/billing/money';
import { usePalette } from '@/theme/palette-context';
import { RADII, SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

interface InvoiceResultProps {
  difference: Amount;
}

export function InvoiceResult({ difference }: InvoiceResultProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const amount = useFormatters().formatAmount(Math.abs(difference));
  const isMatch = difference === 0;
  const color = isMatch ? 'accent' : 'pending';
  const message = isMatch
    ? t('invoice.matches')
    : t(difference > 0 ? 'invoice.over' : 'invoice.under', { amount });
  useAnnouncement(message);
  return (
    <Row role="status" style={[styles.card, { backgroundColor: palette[`${color}Tint`] }]}>
      {isMatch && <Icon name="checkmark-circle" size={26} color={color} />}
      <AppText variant="heading" color={color}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card },
});
