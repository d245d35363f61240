import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function StorageScreen() {
  return <Screen title="Storage">{null}</Screen>;
}
