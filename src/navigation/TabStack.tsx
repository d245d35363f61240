import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ChangesScreen } from '@/screens/changes/ChangesScreen';
import { DeviceCluesScreen } from '@/screens/device/DeviceCluesScreen';
import { DeviceDetailScreen } from '@/screens/device/DeviceDetailScreen';
import { MergeDeviceScreen } from '@/screens/device/MergeDeviceScreen';
import { ObservationScreen } from '@/screens/device/ObservationScreen';
import { ObservationsScreen } from '@/screens/device/ObservationsScreen';
import { RouterGuidanceScreen } from '@/screens/guidance/RouterGuidanceScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { DevicesScreen } from '@/screens/inventory/DevicesScreen';
import { NetworksScreen } from '@/screens/networks/NetworksScreen';
import { ScanResultScreen } from '@/screens/scan/ScanResultScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabStackParams } from './types';

const Stack = createNativeStackNavigator<TabStackParams>();

export function TabStack({ firstScreen }: { firstScreen: keyof TabStackParams }) {
  return (
    <Stack.Navigator initialRouteName={firstScreen} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ScanResult" component={ScanResultScreen} />
      <Stack.Screen name="Changes" component={ChangesScreen} />
      <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
      <Stack.Screen name="DeviceClues" component={DeviceCluesScreen} />
      <Stack.Screen name="MergeDevice" component={MergeDeviceScreen} />
      <Stack.Screen name="Observations" component={ObservationsScreen} />
      <Stack.Screen name="Observation" component={ObservationScreen} />
      <Stack.Screen name="Networks" component={NetworksScreen} />
      <Stack.Screen name="RouterGuidance" component={RouterGuidanceScreen} />
    </Stack.Navigator>
  );
}
