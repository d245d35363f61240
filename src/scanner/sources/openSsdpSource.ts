import { DESCRIPTION_READ_LIMITS } from '@/config/scan';
import { CONNECTION_PRIORITY, enqueueConnection, isTcpResponse } from '@/scanner/ports/connections';
import { encodeGetRequest } from '@/scanner/protocols/httpMessage';
import {
  type DescriptionLocation,
  parseSearchResponse,
  SEARCH_REQUEST,
  SSDP_MULTICAST_IP,
  SSDP_PORT,
} from '@/scanner/protocols/ssdp';
import { isDescriptionComplete, parseDescriptionResponse } from '@/scanner/protocols/upnp';
import type { ScanContext } from '@/scanner/scanContext';
import type { Datagram } from '@/types/sockets';

import type { EvidenceSource } from './EvidenceSource';
import { openSweepChannel } from './udpChannel';

const MAX_DESCRIPTIONS_PER_HOST = 8;

async function fetchDescription(
  context: ScanContext,
  ip: string,
  { port, path }: DescriptionLocation,
): Promise<void> {
  const request = encodeGetRequest(ip, port, path);
  const read = { ...DESCRIPTION_READ_LIMITS, request, isComplete: isDescriptionComplete };
  const enqueueAttempt = () =>
    enqueueConnection(context, { ip, port, read }, CONNECTION_PRIORITY.description);

  const firstResult = await enqueueAttempt();
  const { received } = isTcpResponse(firstResult) ? firstResult : await enqueueAttempt();
  context.registry.recordClues(ip, parseDescriptionResponse(received));
}

export async function openSsdpSource(context: ScanContext): Promise<EvidenceSource> {
  const locationKeysByIp = new Map<string, string[]>();

  function handleReply({ ip, payload }: Datagram): void {
    const { clues, location } = parseSearchResponse(payload, ip);
    context.registry.recordClues(ip, clues);
    if (!location) return;

    const key = `${location.port}${location.path}`;
    const fetchedKeys = locationKeysByIp.get(ip) ?? [];
    if (fetchedKeys.includes(key) || fetchedKeys.length >= MAX_DESCRIPTIONS_PER_HOST) return;
    locationKeysByIp.set(ip, [...fetchedKeys, key]);
    context.responderTasks.addTask(fetchDescription(context, ip, location));
  }

  const channel = await openSweepChannel(context, {
    method: 'ssdp',
    port: SSDP_PORT,
    encodeRequest: () => SEARCH_REQUEST,
    onReply: handleReply,
  });
  return {
    ...channel,
    probeMulticastGroup: () => channel.sendPayload(SSDP_MULTICAST_IP, SEARCH_REQUEST),
  };
}
