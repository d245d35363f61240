import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function SecurityChecksScreen() {
  return <Screen title="SecurityChecks">{null}</Screen>;
}
