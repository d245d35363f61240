import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { OnboardingPageName } from '@/components/onboarding/onboardingPages';
import type { DeviceFilter } from '@/domain/search/filterDevices';

/** Every tab's stack holds all of these, so a detail screen opens in the current tab. */
export type TabStackParams = {
  Home: undefined;
  Devices: { networkId?: string; filter?: DeviceFilter } | undefined;
  Tools: undefined;
  History: undefined;
  Settings: undefined;
  ScanResult: { scanId: string };
  Changes: { networkId: string; beforeScanId?: string; afterScanId?: string };
  DeviceDetail: { deviceId: string };
  DeviceClues: { deviceId: string };
  MergeDevice: { deviceId: string; networkId: string };
  Observations: { deviceId: string };
  Observation: { deviceId: string; scanId: string };
  Networks: undefined;
  RouterGuidance: { deviceId: string } | undefined;
  SecurityChecks: { scanId: string };
  Reports: { scanId: string } | undefined;
  WifiDetails: undefined;
  Channels: undefined;
  SpeedTest: undefined;
  StabilityTest: undefined;
  ToolResult: { resultId: string };
  Monitoring: undefined;
  Storage: undefined;
  Credits: undefined;
};

export type TabParams = Record<
  'HomeTab' | 'DevicesTab' | 'ToolsTab' | 'HistoryTab' | 'SettingsTab',
  NavigatorScreenParams<TabStackParams> | undefined
>;

/** Screens that cover the tab bar. */
export type RootStackParams = {
  Onboarding: { page: OnboardingPageName } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ScanProgress: undefined;
  DeviceEdit: { deviceId: string; initialField?: 'customName' | 'note' };
  DeviceReview: { networkId: string };
  NetworkRename: { networkId: string; customName: string; automaticName: string };
  Plan: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<TabStackParams>,
  NativeStackNavigationProp<RootStackParams>
>;

export interface TabScreenProps<Name extends keyof TabStackParams> {
  navigation: CompositeNavigationProp<
    NativeStackNavigationProp<TabStackParams, Name>,
    NativeStackNavigationProp<RootStackParams>
  >;
  route: RouteProp<TabStackParams, Name>;
}

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
