import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import type { Amount } from '@/lib/billing/money';
import { AppText } from './AppText';

interface AmountTextProps extends ComponentProps<typeof AppText> {
  amount: Amount;
}

// The longest text that fits the narrowest phone at the `amount` and `title` sizes.
const MAX_DISPLAY_LENGTH = 10;

/** An amount in the owner's currency. A long one drops to a smaller size and is never cut off. */
export function AmountText({
  amount,
  variant,
  style,
  ...textProps
}: AmountTextProps): ReactElement {
  const text = useFormatters().formatAmount(amount);
  const isDisplaySize = variant === 'amount' || variant === 'title';
  return (
    <AppText
      variant={isDisplaySize && text.length > MAX_DISPLAY_LENGTH ? 'heading' : variant}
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
