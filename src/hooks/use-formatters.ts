import { createContext, use } from 'react';
import type { AmountFormatter } from '@/lib/format/amount-formatter';
import type { DateFormatter } from '@/lib/format/date-formatter';

export type Formatters = AmountFormatter & DateFormatter;

/** `Intl` formatters are slow to construct, so the whole tree shares one set. */
export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters was called outside FormattersContext');
  return formatters;
}
