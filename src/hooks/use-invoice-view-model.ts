import { useState } from 'react';
import {
  compareInvoice,
  listInvoiceLines,
  type InvoiceComparison,
  type InvoiceLine,
} from '@/lib/billing/invoice-check';
import type { DateRange } from '@/lib/billing/local-date';
import { parseAmount, type AmountErrorCode } from '@/lib/billing/money';
import type { Totals } from '@/lib/billing/period-totals';
import { getPeriodReport } from '@/lib/queries/period-report';
import { useDatabaseQuery, type Loadable } from './use-database-query';
import { useSettings } from './use-session';

interface InvoiceViewModel {
  totals: Totals;
  lines: InvoiceLine[];
  totalText: string;
  errorCode?: AmountErrorCode;
  /** Null until `totalText` is a valid amount. */
  comparison: InvoiceComparison | null;
  setTotalText(text: string): void;
}

export function useInvoiceViewModel(period: DateRange): Loadable<InvoiceViewModel> {
  const { currency } = useSettings();
  const query = useDatabaseQuery(getPeriodReport, period);
  const [totalText, setTotalText] = useState('');
  if (query.status !== 'ready') return query;

  const { walks, dogTotals, grandTotals } = query.data;
  const result = parseAmount(totalText, currency);
  return {
    status: 'ready',
    totals: grandTotals,
    lines: listInvoiceLines(
      dogTotals.map(({ dog }) => dog),
      walks,
    ),
    totalText,
    errorCode: result.ok || result.errorCode === 'empty' ? undefined : result.errorCode,
    comparison: result.ok ? compareInvoice(walks, result.amount) : null,
    setTotalText,
  };
}
