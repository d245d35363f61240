import { compact, uniq } from 'es-toolkit';

import { isInSubnet } from '@/domain/network/scanRange';
import { DNS_PORT, encodeReverseQuery, parseReverseResponse } from '@/scanner/protocols/reverseDns';
import type { ScanContext } from '@/scanner/scanContext';
import type { Clue } from '@/types/clue';
import type { WifiInfo } from '@/types/wifi';

import type { EvidenceSource } from './EvidenceSource';
import { openUdpChannel } from './udpChannel';

/** A query to a server outside the subnet would disclose the addresses that are in use. */
function listLocalServers(wifi: WifiInfo): string[] {
  const subnetServers = wifi.dnsServers.filter((ip) => ip !== wifi.ip && isInSubnet(ip, wifi));
  return uniq(compact([...subnetServers, wifi.gatewayIp]));
}

/** Records clues and no response: routers keep the names of expired leases. */
export async function openReverseDnsSource(context: ScanContext): Promise<EvidenceSource> {
  const servers = listLocalServers(context.wifi);
  const cluesByServerAndIp = new Map<string, Clue[]>();
  /** Hosts whose queries have ended without a name. A late reply can still supply one. */
  const unnamedIps = new Set<string>();

  function recordPreferredName(ip: string): void {
    const answers = servers.map((serverIp) => cluesByServerAndIp.get(`${serverIp} ${ip}`) ?? []);
    const clues = answers.find(({ length }) => length > 0);
    if (clues) context.registry.recordClues(ip, clues);
    else unnamedIps.add(ip);
  }

  const channel = await openUdpChannel(context, DNS_PORT, ({ ip: serverIp, payload }) => {
    const response = servers.includes(serverIp) ? parseReverseResponse(payload) : null;
    if (!response || !context.registry.hasResponded(response.ip)) return;
    cluesByServerAndIp.set(`${serverIp} ${response.ip}`, response.clues);
    if (unnamedIps.delete(response.ip)) recordPreferredName(response.ip);
  });

  function queryServer(serverIp: string, ip: string): Promise<void> {
    return channel.requestAnswer(serverIp, encodeReverseQuery(ip), () =>
      cluesByServerAndIp.has(`${serverIp} ${ip}`),
    );
  }

  return {
    async inspectHost(ip) {
      await Promise.all(servers.map((serverIp) => queryServer(serverIp, ip)));
      recordPreferredName(ip);
    },
    close: channel.close,
  };
}
