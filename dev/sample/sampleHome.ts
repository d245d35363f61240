import type { DiscoveredHost } from '@/types/probe';
import type { WifiInfo } from '@/types/wifi';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';

import { buildClues, buildServiceClues } from './buildClues';
import { SAMPLE_EQUIPMENT } from './sampleEquipment';

/** Data for `FakeWifi` and `FakeScanProbe`. No packet is sent to these addresses. */
export const SAMPLE_WIFI: WifiInfo = buildWifiInfo({
  ip: '192.168.1.100',
  gatewayIp: '192.168.1.1',
  dnsServers: ['192.168.1.1'],
  ssid: 'Maple Street',
});

export const SAMPLE_HOSTS: DiscoveredHost[] = [
  ...SAMPLE_EQUIPMENT,
  buildHost({ ip: '192.168.1.104', rttMs: 46, reverseDnsName: 'iPhone' }),
  buildHost({
    ip: '192.168.1.112',
    rttMs: 11,
    hostname: 'Work-laptop',
    clues: [
      ...buildServiceClues('_companion-link._tcp'),
      ...buildServiceClues('_airplay._tcp', {
        friendlyName: 'Work laptop',
        model: 'Mac14,2',
        stableId: '5e:1b:c4:72:0d:a8',
      }),
      ...buildClues('http', { software: 'AirTunes/770.8.1' }),
    ],
    openPorts: [
      {
        port: 5000,
        banner: 'AirTunes/770.8.1',
        http: { statusCode: 403, isHtml: false, redirectsToHttps: false },
      },
    ],
  }),
  buildHost({
    ip: '192.168.1.120',
    responseMethod: 'netbios',
    rttMs: null,
    macAddress: '00:1b:21:6f:d3:78',
    clues: buildClues('netbios', { hostname: 'DESKTOP-7QK2M4P', workgroup: 'WORKGROUP' }),
    otherPortState: 'filtered',
  }),
  buildHost({ ip: '192.168.1.150', rttMs: 8, reverseDnsName: 'PS5-8D41C2' }),
  buildHost({
    ip: '192.168.1.180',
    responseMethod: 'mdns',
    rttMs: null,
    hostname: 'Kitchen-iPad',
    clues: buildServiceClues('_companion-link._tcp', {
      friendlyName: 'Kitchen iPad',
      model: 'iPad13,1',
      stableId: 'b7e2a6d0-31c4-4f8e-9a55-0c6d2e81f4b3',
    }),
    otherPortState: 'filtered',
  }),
  buildHost({ ip: '192.168.1.66', rttMs: 31 }),
];

/** Hosts that can join the sample home. Their addresses are unused in `SAMPLE_HOSTS`. */
export const SAMPLE_VISITORS: DiscoveredHost[] = [
  buildHost({ ip: '192.168.1.101', rttMs: 52, reverseDnsName: 'Pixel-7' }),
  buildHost({ ip: '192.168.1.133', rttMs: 38, reverseDnsName: 'Galaxy-Tab-S8' }),
  buildHost({
    ip: '192.168.1.164',
    rttMs: 12,
    hostname: 'raspberrypi',
    clues: [
      ...buildServiceClues('_workstation._tcp', { macAddress: 'dc:a6:32:51:e0:a4' }),
      ...buildClues('ssh', { software: 'SSH-2.0-OpenSSH_9.2p1 Debian-2+deb12u3' }),
    ],
    openPorts: [{ port: 22, banner: 'SSH-2.0-OpenSSH_9.2p1 Debian-2+deb12u3' }, 1883],
  }),
];
