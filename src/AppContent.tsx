import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { AppFailure } from '@/components/shared/AppFailure';
import { ConfirmationProvider } from '@/components/shared/ConfirmationProvider';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { MessageSnackbar } from '@/components/shared/MessageSnackbar';
import { ModalBackground } from '@/components/shared/ModalPortal';
import { useLiveRefresh } from '@/hooks/useLiveRefresh';
import { useMaintenance } from '@/hooks/useMaintenance';
import { RootNavigator } from '@/navigation/RootNavigator';
import { getErrorCode } from '@/store/api/baseApi';
import { useGetSettingsQuery } from '@/store/api/settingsApi';
import { usePrepareAppQuery } from '@/store/api/systemApi';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { fontAssets } from '@/theme/typography';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts, the settings and the database are loaded. */
export function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const settings = useGetSettingsQuery();
  const preparation = usePrepareAppQuery();
  const isLoading = (!areFontsLoaded && !fontError) || settings.isLoading || preparation.isLoading;
  useLiveRefresh();
  useMaintenance(preparation.isSuccess);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  function retryStartup() {
    void settings.refetch();
    void preparation.refetch();
  }

  if (isLoading) return null;
  return (
    <ThemeProvider mode={settings.data?.themeMode ?? 'system'}>
      <StatusBar style="light" />
      <ErrorBoundary>
        {settings.data && preparation.isSuccess ? (
          <ModalBackground>
            <ConfirmationProvider>
              <RootNavigator isOnboardingComplete={settings.data.isOnboardingComplete} />
              <MessageSnackbar />
            </ConfirmationProvider>
          </ModalBackground>
        ) : (
          <AppFailure code={getErrorCode(preparation.error)} onRetry={retryStartup} />
        )}
      </ErrorBoundary>
    </ThemeProvider>
  );
}
