import { NETBIOS_PORT, NODE_STATUS_REQUEST, parseNodeStatus } from '@/scanner/protocols/netbios';
import type { ScanContext } from '@/scanner/scanContext';

import type { EvidenceSource } from './EvidenceSource';
import { openSweepChannel } from './udpChannel';

export function openNetbiosSource(context: ScanContext): Promise<EvidenceSource> {
  return openSweepChannel(context, {
    method: 'netbios',
    port: NETBIOS_PORT,
    encodeRequest: () => NODE_STATUS_REQUEST,
    onReply: ({ ip, payload }) => context.registry.recordClues(ip, parseNodeStatus(payload)),
  });
}
