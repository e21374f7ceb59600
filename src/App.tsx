import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionContext } from '@/hooks/use-session';
import { useSessionLaunch } from '@/hooks/use-session-launch';
import { i18n } from '@/i18n';
import type { Services } from '@/lib/services';
import { SessionRoot } from '@/navigation/SessionRoot';
import { LaunchErrorScreen } from '@/screens/LaunchErrorScreen';
import { FONT_ASSETS } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launch = useSessionLaunch(services);
  // If a font fails to load, the system font takes its place and the records stay reachable.
  const isLoading = launch.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {launch.status === 'ready' ? (
            <SessionContext value={launch.session}>
              <SessionRoot />
            </SessionContext>
          ) : (
            <ThemeProvider preference="system">
              <LaunchErrorScreen state={launch} />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
