import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function ChannelsScreen() {
  return <Screen title="Channels">{null}</Screen>;
}
