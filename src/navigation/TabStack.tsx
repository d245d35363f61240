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
import { MonitoringScreen } from '@/screens/monitoring/MonitoringScreen';
import { NetworksScreen } from '@/screens/networks/NetworksScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { ScanResultScreen } from '@/screens/scan/ScanResultScreen';
import { SecurityChecksScreen } from '@/screens/security/SecurityChecksScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StorageScreen } from '@/screens/settings/StorageScreen';
import { ChannelsScreen } from '@/screens/tools/ChannelsScreen';
import { SpeedTestScreen } from '@/screens/tools/SpeedTestScreen';
import { StabilityTestScreen } from '@/screens/tools/StabilityTestScreen';
import { ToolResultScreen } from '@/screens/tools/ToolResultScreen';
import { ToolsScreen } from '@/screens/tools/ToolsScreen';
import { WifiDetailsScreen } from '@/screens/tools/WifiDetailsScreen';

import type { TabStackParams } from './types';

const Stack = createNativeStackNavigator<TabStackParams>();

export function TabStack({ firstScreen }: { firstScreen: keyof TabStackParams }) {
  return (
    <Stack.Navigator initialRouteName={firstScreen} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Tools" component={ToolsScreen} />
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
      <Stack.Screen name="SecurityChecks" component={SecurityChecksScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="WifiDetails" component={WifiDetailsScreen} />
      <Stack.Screen name="Channels" component={ChannelsScreen} />
      <Stack.Screen name="SpeedTest" component={SpeedTestScreen} />
      <Stack.Screen name="StabilityTest" component={StabilityTestScreen} />
      <Stack.Screen name="ToolResult" component={ToolResultScreen} />
      <Stack.Screen name="Monitoring" component={MonitoringScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
