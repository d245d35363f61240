import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function PlanScreen() {
  return <Screen title="Plan">{null}</Screen>;
}
