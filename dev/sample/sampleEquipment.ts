import type { DiscoveredHost, HttpSummary } from '@/types/probe';
import { buildHost } from '@dev/fakes/buildHost';

import { buildClues, buildServiceClues } from './buildClues';

const WEB_PAGE: HttpSummary = { statusCode: 200, isHtml: true, redirectsToHttps: false };
const HTTPS_REDIRECT: HttpSummary = { statusCode: 302, isHtml: true, redirectsToHttps: true };

const ROUTER = buildHost({
  ip: '192.168.1.1',
  rttMs: 2,
  clues: buildClues('upnp', {
    manufacturer: 'TP-Link',
    model: 'Archer AX55',
    category: 'InternetGatewayDevice',
    service: ['Layer3Forwarding', 'WANIPConnection'],
    software: 'TP-Link/TP-Link UPnP/1.1 MiniUPnPd/1.8',
    stableId: '9f0865b3-f5da-4ad5-85b7-7404637fdf37',
  }),
  openPorts: [53, { port: 80, http: HTTPS_REDIRECT }, 443],
});

const STORAGE = buildHost({
  ip: '192.168.1.10',
  rttMs: 3,
  hostname: 'diskstation',
  reverseDnsName: 'diskstation',
  clues: [
    ...buildServiceClues('_http._tcp', {
      manufacturer: 'Synology',
      model: 'DS220+',
      macAddress: '00:11:32:8c:41:0a',
    }),
    ...buildServiceClues('_smb._tcp'),
    ...buildServiceClues('_device-info._tcp', { model: 'Xserve' }),
    ...buildClues('netbios', { hostname: 'DISKSTATION', workgroup: 'WORKGROUP' }),
    ...buildClues('ssh', { software: 'SSH-2.0-OpenSSH_8.2' }),
  ],
  openPorts: [{ port: 22, banner: 'SSH-2.0-OpenSSH_8.2' }, 23, 445],
});

const HUE_BRIDGE = buildHost({
  ip: '192.168.1.20',
  rttMs: 3,
  clues: [
    ...buildServiceClues('_hue._tcp', {
      friendlyName: 'Hue Bridge',
      model: 'BSB002',
      stableId: '001788fffe6b2c14',
    }),
    ...buildServiceClues('_hap._tcp', { category: '2' }),
    ...buildClues('http', { software: 'nginx', pageTitle: 'hue personal wireless lighting' }),
  ],
  openPorts: [{ port: 80, banner: 'nginx', http: WEB_PAGE }, 443],
});

const PRINTER = buildHost({
  ip: '192.168.1.34',
  rttMs: 6,
  hostname: 'HP5A7C1E',
  reverseDnsName: 'HP5A7C1E',
  clues: [
    ...buildServiceClues('_ipp._tcp', {
      friendlyName: 'HP LaserJet Pro M404dn',
      manufacturer: 'HP',
      model: 'HP LaserJet Pro M404dn',
      stableId: '564e4333-4e30-3831-3527-3cd92b5a7c1e',
    }),
    ...buildClues('http', { software: 'HP HTTP Server', pageTitle: 'HP LaserJet Pro M404dn' }),
  ],
  openPorts: [{ port: 80, banner: 'HP HTTP Server', http: WEB_PAGE }, 9100],
});

const CHROMECAST = buildHost({
  ip: '192.168.1.41',
  rttMs: 9,
  reverseDnsName: 'Chromecast',
  clues: buildServiceClues('_googlecast._tcp', {
    friendlyName: 'Living room TV',
    model: 'Chromecast',
    stableId: '4f1c2d3e5a6b7c8d9e0f1a2b3c4d5e6f',
  }),
  openPorts: [8443],
});

const SPEAKER = buildHost({
  ip: '192.168.1.45',
  rttMs: 7,
  hostname: 'Sonos-48A6B83D902D',
  clues: [
    ...buildServiceClues('_sonos._tcp'),
    ...buildServiceClues('_airplay._tcp', { friendlyName: 'Dining room' }),
    ...buildClues('upnp', {
      manufacturer: 'Sonos, Inc.',
      model: 'Sonos One',
      category: 'ZonePlayer',
      stableId: 'rincon_48a6b83d902d01400',
    }),
  ],
});

const SMART_PLUG = buildHost({
  ip: '192.168.1.52',
  rttMs: 24,
  hostname: 'coffee-plug',
  clues: buildServiceClues('_esphomelib._tcp', {
    friendlyName: 'Coffee machine plug',
    macAddress: '24:0a:c4:7e:19:34',
  }),
});

const CAMERA = buildHost({
  ip: '192.168.1.77',
  rttMs: 18,
  reverseDnsName: 'garage-cam',
  clues: buildClues('rtsp', { software: 'GStreamer RTSP server' }),
  openPorts: [{ port: 554, banner: 'GStreamer RTSP server' }],
});

/** The hosts that never leave the house. */
export const SAMPLE_EQUIPMENT: DiscoveredHost[] = [
  ROUTER,
  STORAGE,
  HUE_BRIDGE,
  PRINTER,
  CHROMECAST,
  SPEAKER,
  SMART_PLUG,
  CAMERA,
];
