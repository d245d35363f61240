import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function PrivacyScreen() {
  return <Screen title="Privacy">{null}</Screen>;
}
