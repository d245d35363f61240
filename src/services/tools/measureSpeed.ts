import { median } from 'es-toolkit';

import { LATENCY_PING_COUNT } from '@/config/tools';
import type { SpeedApi } from '@/types/speedApi';
import type { SpeedPayload } from '@/types/toolResult';
import type { SpeedProgress } from '@/types/toolViews';

import { measurePingMs } from './measurePingMs';
import { ThroughputMeter } from './ThroughputMeter';

async function measureLatencyMs(speedApi: SpeedApi, signal: AbortSignal): Promise<number> {
  // The first request opens the connection, so it is not timed.
  await speedApi.sendPing({ signal });
  const times: number[] = [];
  while (times.length < LATENCY_PING_COUNT) times.push(await measurePingMs(speedApi, { signal }));
  return median(times);
}

export async function measureSpeed(
  speedApi: SpeedApi,
  signal: AbortSignal,
  onProgress?: (progress: SpeedProgress) => void,
): Promise<SpeedPayload> {
  let progress: SpeedProgress = { phase: 'latency', fraction: 0 };
  function reportProgress(update: Partial<SpeedProgress>) {
    progress = { ...progress, ...update };
    onProgress?.(progress);
  }

  const latencyMs = await measureLatencyMs(speedApi, signal);

  reportProgress({ phase: 'download', latencyMs });
  const download = await new ThroughputMeter(speedApi, 'download', latencyMs).measureThroughput(
    signal,
    ({ mbps, samples }, fraction) =>
      reportProgress({ downMbps: mbps, downSamples: samples, fraction: fraction / 2 }),
  );
  const downloadFields = { downMbps: download.mbps, downSamples: download.samples };

  reportProgress({ phase: 'upload', fraction: 0.5, ...downloadFields });
  const upload = await new ThroughputMeter(speedApi, 'upload', latencyMs).measureThroughput(
    signal,
    ({ mbps, samples }, fraction) =>
      reportProgress({ upMbps: mbps, upSamples: samples, fraction: (1 + fraction) / 2 }),
  );
  const uploadFields = { upMbps: upload.mbps, upSamples: upload.samples };

  return { ...downloadFields, ...uploadFields, latencyMs, server: speedApi.serverName };
}
