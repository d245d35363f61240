import { PING_TIMEOUT_MS } from '@/config/scan';
import type { ScanContext } from '@/scanner/scanContext';

import type { EvidenceSource } from './EvidenceSource';

export async function openPingSource(context: ScanContext): Promise<EvidenceSource> {
  const { registry, transports } = context;
  const session = await transports.icmp.openSession();

  async function pingAddress(ip: string): Promise<void> {
    const result = await session.ping(ip, PING_TIMEOUT_MS);
    if (result.outcome === 'reply') registry.recordResponse(ip, 'ping', result.rttMs);
    if (result.outcome === 'unreachable') registry.recordUnreachable(ip);
  }

  return { probeAddress: (ip) => void pingAddress(ip), close: () => session.close() };
}
