import { Appearance } from 'react-native';
import type { ThemePreference } from '@/lib/billing/settings';

export function setNativeTheme(theme: ThemePreference): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
