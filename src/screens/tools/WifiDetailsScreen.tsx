import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function WifiDetailsScreen() {
  return <Screen title="WifiDetails">{null}</Screen>;
}
