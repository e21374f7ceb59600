import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type LocalDate } from '@/lib/billing/local-date';
import { useFormatters } from './use-formatters';
import { useToday } from './use-session';

type RelativeDateFormatter = (date: LocalDate, style: 'weekdayLong' | 'weekdayShort') => string;

/** Returns a formatter that says "Today" and "Yesterday" in place of those two dates. */
export function useRelativeDateFormatter(): RelativeDateFormatter {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const yesterday = useMemo(() => addDays(today, -1), [today]);
  return (date, style) => {
    if (date === today) return t('common.today');
    return date === yesterday ? t('common.yesterday') : formatDate(date, style);
  };
}
