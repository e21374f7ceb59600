import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import type { Amount } from '@/lib/billing/money';
import type { TextVariant } from '@/theme/tokens';
import { AppText } from './AppText';

interface AmountTextProps extends ComponentProps<typeof AppText> {
  amount: Amount;
}

/** Text longer than `maxLength` uses `fallback` to fit the narrowest phone. The first match applies. */
const LENGTH_LIMITS: { variant: TextVariant; maxLength: number; fallback: TextVariant }[] = [
  { variant: 'amount', maxLength: 13, fallback: 'heading' },
  { variant: 'amount', maxLength: 10, fallback: 'title' },
  { variant: 'title', maxLength: 13, fallback: 'heading' },
  { variant: 'heading', maxLength: 10, fallback: 'secondary' },
];

function getFittingVariant(variant: TextVariant, length: number): TextVariant {
  const limit = LENGTH_LIMITS.find(
    (entry) => entry.variant === variant && length > entry.maxLength,
  );
  return limit?.fallback ?? variant;
}

/** An amount in the owner's currency. A long one drops to a smaller size and is never cut off. */
export function AmountText({
  amount,
  variant = 'body',
  style,
  ...textProps
}: AmountTextProps): ReactElement {
  const text = useFormatters().formatAmount(amount);
  const isDisplaySize = variant === 'amount' || variant === 'title';
  return (
    <AppText
      variant={getFittingVariant(variant, text.length)}

      style={[!isDisplaySize && styles.tabular, style]}
      {...textProps}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
