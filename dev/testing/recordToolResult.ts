import { MINUTE_MS } from '@/config/time';
import { saveToolResult } from '@/services/tools/toolResults';
import type { ToolResult } from '@/types/toolResult';

import type { TestServices } from './createTestServices';

/** Advances the clock by a minute and saves a speed result on the current Wi-Fi. */
export function recordToolResult(services: TestServices): Promise<ToolResult> {
  services.clock.advanceTime(MINUTE_MS);
  const payload = {
    downMbps: 248,
    upMbps: 41,
    latencyMs: 14,
    server: services.speedApi.serverName,
    downSamples: [{ elapsedMs: 8000, mbps: 248 }],
    upSamples: [{ elapsedMs: 8000, mbps: 41 }],
  };
  return saveToolResult(
    services,
    { kind: 'speed', payload },
    { connectionType: 'wifi', wifiInfo: services.wifi.wifiInfo },
  );
}
