import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function ToolsScreen() {
  return <Screen title="Tools">{null}</Screen>;
}
