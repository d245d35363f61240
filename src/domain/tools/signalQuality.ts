export type SignalQuality = 'excellent' | 'good' | 'fair' | 'weak';

export function classifySignal(rssiDbm: number): SignalQuality {
  if (rssiDbm >= -55) return 'excellent';
  if (rssiDbm >= -67) return 'good';
  return rssiDbm >= -75 ? 'fair' : 'weak';
}
