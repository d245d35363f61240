import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function StabilityTestScreen() {
  return <Screen title="StabilityTest">{null}</Screen>;
}
