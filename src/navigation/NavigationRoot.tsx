import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TapGuard } from '@/components/ui/TapGuard';
import { ToastHost } from '@/components/ui/ToastHost';
import { useArrivalToast } from '@/hooks/use-arrival-toast';
import { usePalette } from '@/theme/palette-context';
import { SPACING } from '@/theme/tokens';
import { Navigation } from './navigators';
import { TAB_BAR_HEIGHT } from './tab-options';

const DOCUMENT_TITLE = { enabled: false };

export function NavigationRoot(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      colors: {
        ...DefaultTheme.colors,
        background: palette.background,
        card: palette.card,
        border: palette.separator,
      },
    }),
    [palette],
  );
  useArrivalToast();

  return (
    <>
      <Navigation
        // A field under a transparent modal would otherwise keep its keyboard open on Android.
        onStateChange={Keyboard.dismiss}
        theme={theme}
        documentTitle={DOCUMENT_TITLE}
      />
      <ToastHost bottomOffset={insets.bottom + TAB_BAR_HEIGHT + SPACING.md} />
      <TapGuard />
    </>
  );
}
