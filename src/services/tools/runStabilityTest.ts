import { delay } from 'es-toolkit';

import { STABILITY_PING_COUNT, STABILITY_PING_INTERVAL_MS } from '@/config/tools';
import type { Services } from '@/types/services';
import type { StabilityPayload } from '@/types/toolResult';
import type { TestOutcome } from '@/types/toolViews';

import { openGatewayPinger } from './openGatewayPinger';
import { openServerPinger } from './openServerPinger';
import { type InternetTestServices, runInternetTest } from './runInternetTest';

const MIN_ROUND_DELAY_MS = 100;

type StabilityServices = InternetTestServices & Pick<Services, 'icmp' | 'permissions'>;

interface StabilityTestOptions {
  onProgress?: (progress: StabilityPayload) => void;
}

async function measureStability(
  services: StabilityServices,
  {
    gatewayIp,
    signal,
    onProgress,
  }: StabilityTestOptions & { gatewayIp: string | null; signal: AbortSignal },
): Promise<StabilityPayload> {
  const gateway = await openGatewayPinger(services, gatewayIp);
  try {
    const server = await openServerPinger(services.speedApi, signal);
    const buildPayload = () => ({
      ...server.getSummary(),
      server: services.speedApi.serverName,
      gateway: gateway.getSummary(),
    });

    // A gateway that ignores ICMP must not delay each round by its timeout.
    const gatewayPings: Promise<void>[] = [];
    for (let index = 0; index < STABILITY_PING_COUNT; index += 1) {
      const nextRoundTime = performance.now() + STABILITY_PING_INTERVAL_MS;
      gatewayPings.push(gateway.sendPing());
      await server.sendPing();
      // Reported before the delay, so that rendering is not part of the next ping's time.
      onProgress?.(buildPayload());
      await delay(Math.max(nextRoundTime - performance.now(), MIN_ROUND_DELAY_MS), { signal });
    }
    await Promise.all(gatewayPings);
    return buildPayload();
  } finally {
    await gateway.close();
  }
}

export function runStabilityTest(
  services: StabilityServices,
  { onProgress }: StabilityTestOptions = {},
): Promise<TestOutcome> {
  return runInternetTest(services, {
    // The whole test transfers less than one web page.
    isMobileDataAllowed: true,
    async takeMeasurement(signal, { wifiInfo }) {
      const gatewayIp = wifiInfo?.gatewayIp ?? null;
      const payload = await measureStability(services, { gatewayIp, signal, onProgress });
      return { kind: 'stability', payload };
    },
  });
}
