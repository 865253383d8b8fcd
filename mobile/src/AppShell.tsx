import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { FailureScreen } from './components/FailureScreen';
import { UiProvider } from './components/ui';
import { useAuthState } from './context/AuthProvider';
import { useServices } from './context/ServicesContext';
import { useAppearance } from './hooks/useAppearance';
import { translate } from './locales';
import { RootNavigator } from './navigation/RootNavigator';
import { FONT_ASSETS, ThemeProvider, useTheme } from './theme';

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureScreen
      title={translate('errors.crashTitle')}
      message={translate('errors.crashMessage')}
      action={{ label: translate('errors.crashAction'), onPress: () => resetErrorBoundary() }}
    />
  );
}

type AppShellProps = { overlay: ReactNode };

/** Holds the splash screen until fonts and account are loaded, then shows the themed navigator. */
export function AppShell({ overlay }: AppShellProps): ReactElement | null {
  const { SheetTextInput, setNativeColorScheme } = useServices();
  const appearance = useAppearance();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = useAuthState().status !== 'loading' && (areFontsLoaded || fontError !== null);
  // Restoring the session that crashed would crash again.
  const [hasCrashed, setHasCrashed] = useState(false);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    setNativeColorScheme(appearance);
  }, [appearance, setNativeColorScheme]);

  if (!isReady) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      <UiProvider SheetTextInput={SheetTextInput}>
        <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setHasCrashed(true)}>
          <RootNavigator shouldRestoreSession={!hasCrashed} overlay={overlay} />
        </ErrorBoundary>
      </UiProvider>
    </ThemeProvider>
  );
}
