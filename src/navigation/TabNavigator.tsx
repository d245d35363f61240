import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/shared/Icon';
import { useColors } from '@/theme/ThemeProvider';
import { fontFamily } from '@/theme/typography';

import { TabStack } from './TabStack';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { firstScreen: 'Home', icon: 'home' },
  { firstScreen: 'Devices', icon: 'devices' },
  { firstScreen: 'Tools', icon: 'speedometer' },
  { firstScreen: 'History', icon: 'history' },
  { firstScreen: 'Settings', icon: 'cog' },
] as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ firstScreen, icon }) => (
        <Tabs.Screen
          key={firstScreen}
          name={`${firstScreen}Tab`}
          options={{
            title: t(`common.tabs.${firstScreen}`),
            tabBarAccessibilityLabel: t('common.tabLabel', {
              name: t(`common.tabs.${firstScreen}`),
            }),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={25} color={focused ? 'primary' : 'secondaryText'} />
            ),
          }}
        >
          {() => <TabStack firstScreen={firstScreen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamily.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
});
