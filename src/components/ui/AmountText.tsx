import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import type { Amount } from '@/lib/billing/money';
import type { TextVariant } from '@/theme/tokens';
import { AppText } from './AppText';

interface AmountTextProps extends ComponentProps<typeof AppText> {
  amount: Amount;
}

const MAX_TITLE_LENGTH = 13;

/** Past `maxLength` characters, a variant no longer fits on the narrowest phone. */
const LENGTH_LIMITS: Partial<Record<TextVariant, { maxLength: number; fallback: TextVariant }>> = {
  amount: { maxLength: 10, fallback: 'title' },
  title: { maxLength: MAX_TITLE_LENGTH, fallback: 'heading' },
  heading: { maxLength: 10, fallback: 'secondary' },
};

function getFittingVariant(variant: TextVariant, length: number): TextVariant {
  if (variant === 'amount' && length > MAX_TITLE_LENGTH) return 'heading';
  const limit = LENGTH_LIMITS[variant];
  return limit && length > limit.maxLength ? limit.fallback : variant;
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
