import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { FormattersContext } from '@/hooks/use-formatters';
import { useSession, useSettings, useToday } from '@/hooks/use-session';
import { createAmountFormatter } from '@/lib/format/amount-formatter';
import { createDateFormatter } from '@/lib/format/date-formatter';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { NavigationRoot } from './NavigationRoot';

/** Applies the owner's theme and currency to every screen. */
export function SessionRoot(): ReactElement {
  const { region, setNativeTheme } = useSession().services;
  const { theme, currency } = useSettings();
  const today = useToday();
  const formatters = useMemo(
    () => ({ ...createAmountFormatter(region, currency), ...createDateFormatter(region, today) }),
    [region, currency, today],
  );
  useLayoutEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);

  return (
    <ThemeProvider preference={theme}>
      <FormattersContext value={formatters}>
        <NavigationRoot />
      </FormattersContext>
    </ThemeProvider>
  );
}
