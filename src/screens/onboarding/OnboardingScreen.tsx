import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { listOnboardingPages } from '@/components/onboarding/onboardingPages';
import { PageDots } from '@/components/onboarding/PageDots';
import { Button } from '@/components/shared/Button';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/types';
import {
  useRequestLocalNetworkMutation,
  useRequestLocationMutation,
  useRequestNotificationsMutation,
} from '@/store/api/permissionsApi';
import { useUpdateSettingsMutation } from '@/store/api/settingsApi';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

/** Each page is a route, so the system's back gesture and button return to the previous page. */
export function OnboardingScreen({ navigation, route }: RootScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [requestLocation, location] = useRequestLocationMutation();
  const [requestNotifications, notifications] = useRequestNotificationsMutation();
  const [requestLocalNetwork, localNetwork] = useRequestLocalNetworkMutation();
  const [updateSettings] = useUpdateSettingsMutation();

  const pages = listOnboardingPages(useServices().permissions.hasLocalNetworkPrompt);
  const page = route.params?.page ?? 'welcome';
  const pageIndex = pages.indexOf(page);
  const isPrompting = location.isLoading || notifications.isLoading || localNetwork.isLoading;

  /** Continues whatever the user answers to a permission prompt. */
  async function finishPage() {
    if (page === 'location') await requestLocation();
    if (page === 'notifications') await requestNotifications();
    if (page === 'localNetwork') await requestLocalNetwork();
    // The first press of a double press has already opened the next page.
    if (!navigation.isFocused()) return;

    const nextPage = pages[pageIndex + 1];
    if (nextPage) navigation.push('Onboarding', { page: nextPage });
    else await updateSettings({ isOnboardingComplete: true });
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <OnboardingPage name={page} />
      <View style={styles.footer}>
        <PageDots pageIndex={pageIndex} pageCount={pages.length} />
        <View style={styles.buttons}>
          {pageIndex > 0 && (
            <Button variant="text" label={t('common.back')} onPress={navigation.goBack} />
          )}
          <Button
            label={t('onboarding.continue')}
            isLoading={isPrompting}
            onPress={finishPage}
            style={styles.continueButton}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: spacing.md, padding: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  continueButton: { flex: 1 },
});
