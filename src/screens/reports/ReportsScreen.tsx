import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function ReportsScreen() {
  return <Screen title="Reports">{null}</Screen>;
}
