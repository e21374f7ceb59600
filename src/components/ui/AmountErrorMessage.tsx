import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import { MAX_AMOUNT, type AmountErrorCode } from '@/lib/billing/money';
import { FieldMessage } from './FieldMessage';

const EXAMPLE_AMOUNT = 1250;

interface AmountErrorMessageProps {
  errorCode: AmountErrorCode;
}

export function AmountErrorMessage({ errorCode }: AmountErrorMessageProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatEditableAmount } = useFormatters();
  const values = { example: formatEditableAmount(EXAMPLE_AMOUNT), limit: formatAmount(MAX_AMOUNT) };
  return <FieldMessage message={t(`errors.amount.${errorCode}`, values)} />;
}
