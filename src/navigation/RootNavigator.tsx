import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useNotificationRouting } from '@/hooks/useNotificationRouting';
import { DeviceEditScreen } from '@/screens/device/DeviceEditScreen';
import { DeviceReviewScreen } from '@/screens/device/DeviceReviewScreen';
import { NetworkRenameScreen } from '@/screens/networks/NetworkRenameScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PlanScreen } from '@/screens/plan/PlanScreen';
import { TermsScreen } from '@/screens/plan/TermsScreen';
import { ScanProgressScreen } from '@/screens/scan/ScanProgressScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { useNavigationTheme } from '@/theme/ThemeProvider';

import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator({ isOnboardingComplete }: { isOnboardingComplete: boolean }) {
  const theme = useNavigationTheme();
  const routingProps = useNotificationRouting(isOnboardingComplete);

  return (
    <NavigationContainer theme={theme} {...routingProps}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {/* Not native modals: those would cover the dialogs and sheets of Paper's portal. */}
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
              <Stack.Screen name="ScanProgress" component={ScanProgressScreen} />
              <Stack.Screen name="DeviceEdit" component={DeviceEditScreen} />
              <Stack.Screen name="DeviceReview" component={DeviceReviewScreen} />
              <Stack.Screen name="NetworkRename" component={NetworkRenameScreen} />
              <Stack.Screen name="Plan" component={PlanScreen} />
            </Stack.Group>
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
