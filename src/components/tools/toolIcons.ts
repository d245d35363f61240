import type { IconName } from '@/components/shared/Icon';
import type { SignalQuality } from '@/domain/tools/signalQuality';
import type { ToolKind } from '@/types/toolResult';

export const TOOL_ICONS: Record<ToolKind, IconName> = {
  speed: 'speedometer',
  stability: 'pulse',
  channels: 'chart-bell-curve',
  wifiInfo: 'wifi',
};

export const SIGNAL_ICONS: Record<SignalQuality, IconName> = {
  excellent: 'wifi-strength-4',
  good: 'wifi-strength-3',
  fair: 'wifi-strength-2',
  weak: 'wifi-strength-1',
};
