import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function ToolResultScreen() {
  return <Screen title="ToolResult">{null}</Screen>;
}
