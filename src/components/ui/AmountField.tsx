import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, type TextInput } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import { useSettings } from '@/hooks/use-session';
import { getCurrency } from '@/lib/billing/currency';
import { parseAmount } from '@/lib/billing/money';
import { usePalette } from '@/theme/palette-context';
import { RADII, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface AmountFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  hasEditIcon?: boolean;
  isStruckThrough?: boolean;
}

/** A decimal input beside the currency's symbol. On blur, valid text is rewritten as it was read. */
export function AmountField({
  value,
  onChangeText,
  onBlur,
  hasEditIcon,
  isStruckThrough,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const palette = usePalette();
  const { currency } = useSettings();
  const { formatEditableAmount } = useFormatters();
  const { symbol } = getCurrency(currency);
  const inputRef = useRef<TextInput>(null);
  const color = isStruckThrough || value === '' ? 'secondaryText' : 'text';

  function handleBlur(): void {
    const result = parseAmount(value, currency);
    const canonicalText = result.ok ? formatEditableAmount(result.amount) : value;
    if (canonicalText !== value) onChangeText(canonicalText);
    onBlur?.();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.field, { backgroundColor: palette.control }]}
    >
      <AppText
        aria-hidden
        weight="semibold"
        color={color}
        style={[
          styles.symbol,
          symbol.length > 1 && styles.longSymbol,
          isStruckThrough && styles.struckThrough,
        ]}
      >
        {value.includes(symbol) ? '' : symbol}
      </AppText>
      <TextField
        {...fieldProps}
        ref={inputRef}
        value={value}
        placeholder={formatEditableAmount(0)}
        onChangeText={onChangeText}
        onBlur={handleBlur}
        inputMode="decimal"
        // On iOS this adds a Done button above the decimal keypad, which has no return key.
        returnKeyType="done"
        selectTextOnFocus
        weight="semibold"
        style={[styles.input, { color: palette[color] }, isStruckThrough && styles.struckThrough]}
      />
      {hasEditIcon && <Icon name="pencil" size={14} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
  },
  symbol: { flexShrink: 0 },
  longSymbol: { marginRight: SPACING.xs },
  input: { flexShrink: 1, minWidth: SPACING.xxl, paddingRight: SPACING.xs },
  struckThrough: { textDecorationLine: 'line-through' },
});
