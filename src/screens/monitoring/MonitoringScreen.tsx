import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function MonitoringScreen() {
  return <Screen title="Monitoring">{null}</Screen>;
}
