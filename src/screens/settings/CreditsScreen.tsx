import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function CreditsScreen() {
  return <Screen title="Credits">{null}</Screen>;
}
