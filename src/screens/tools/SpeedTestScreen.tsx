import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function SpeedTestScreen() {
  return <Screen title="SpeedTest">{null}</Screen>;
}
