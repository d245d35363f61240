import { range } from 'es-toolkit';

import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';

const DESK_COUNT = 6;

/** Data for `FakeWifi` and `FakeScanProbe`. No packet is sent to these addresses. */
export const OFFICE_WIFI = buildWifiInfo({
  ip: '10.0.0.100',
  gatewayIp: '10.0.0.1',
  dnsServers: ['10.0.0.1'],
  ssid: 'Harbour Studio',
  bssid: '24:a4:3c:00:00:02',
  frequencyMhz: 5180,
});

export const OFFICE_HOSTS = [
  buildHost({ ip: '10.0.0.1', reverseDnsName: 'unifi', openPorts: [53, 443] }),
  buildHost({
    ip: '10.0.0.12',
    hostname: 'BRN30055C7A41D2',
    model: 'Brother HL-L2350DW',
    openPorts: [9100],
  }),
  ...range(1, DESK_COUNT + 1).map((deskNumber) =>
    buildHost({
      ip: `10.0.0.${20 + deskNumber}`,
      hostname: `DESKTOP-STUDIO${deskNumber}`,
      macAddress: `00:1b:21:00:01:0${deskNumber}`,
      openPorts: deskNumber === 1 ? [445, 3389] : [],
    }),
  ),
];
