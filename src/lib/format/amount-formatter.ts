import { getCurrency } from '../billing/currency';
import { formatDecimalAmount, type Amount } from '../billing/money';
import type { Region } from '../services';

export interface AmountFormatter {
  /** Returns the amount with its symbol, such as `£15.00`. */
  formatAmount(amount: Amount): string;
  /** Returns the amount as a text field's initial value, which `parseAmount` reads back. */
  formatEditableAmount(amount: Amount): string;
}

export function createAmountFormatter(region: Region, currency: string): AmountFormatter {
  const { decimalCount, symbol } = getCurrency(currency);

  function createNumberFormat(fractionDigits: number): Intl.NumberFormat {
    return new Intl.NumberFormat(region.languageTag, {
      style: 'currency',
      currency,

      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }
  const wholeFormat = createNumberFormat(decimalCount);
  // A zero-decimal currency shows two decimals where fewer would hide part of the amount.
  const fractionalFormat = createNumberFormat(Math.max(decimalCount, 2));

  return {
    formatAmount(amount) {
      const numberFormat = amount % 100 === 0 ? wholeFormat : fractionalFormat;
      const text = numberFormat.format(Number(formatDecimalAmount(amount)));
      // Hermes ignores `narrowSymbol`, so this shortens `JP¥` to `¥` and `US$` to `$`.
      return text.replace(currency.slice(0, 2) + symbol, symbol);
    },
    formatEditableAmount(amount) {
      const text = formatDecimalAmount(amount);
      const isWhole = decimalCount === 0 && amount % 100 === 0;
      return isWhole ? text.replace('.00', '') : text.replace('.', region.decimalSeparator);
    },
  };
}
