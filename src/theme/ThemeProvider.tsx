import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemePreference } from '@/lib/billing/settings';
import { PaletteContext } from './palette-context';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  // The root view shows through during transitions.
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
