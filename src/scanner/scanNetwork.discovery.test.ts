import {
  buildMdnsRecords,
  buildNodeStatus,
  buildPtrRecord,
  buildSearchResponse,
  CAST_SERVICE,
} from './testing/packets';
import {
  FIREWALL_OPTIONS,
  IOS_OPTIONS,
  listIps,
  PHONE_IP,
  runSimulatedScan,
} from './testing/runSimulatedScan';
import { installFakeTimers, serveDnsRecords, SimulatedLan } from './testing/SimulatedLan';

installFakeTimers();

const HOST_IP = '192.0.2.41';

describe.each([
  ['Android', {}],
  ['iOS', IOS_OPTIONS],
])('with the transports of %s', (_platform, options) => {
  it.each([
    ['ping', { ignoresPing: false }],
    ['mdns', { udp: { 5353: serveDnsRecords(buildMdnsRecords(HOST_IP, 'tablet')) } }],
    ['netbios', { udp: { 137: () => [buildNodeStatus('DESKTOP')] } }],
    ['ssdp', { udp: { 1900: () => [buildSearchResponse(`http://${HOST_IP}:8200/`)] } }],
    ['tcp', { tcp: { 8443: '' } }],
    ['tcp', { otherPortOutcome: 'refused' }],
  ])('finds a host that responds only to %s', async (responseMethod, behavior) => {
    const lan = new SimulatedLan([{ ip: HOST_IP, ...FIREWALL_OPTIONS, ...behavior }], options);

    const scan = await runSimulatedScan(lan, { wifi: { ip: '192.0.2.33', prefixLength: 27 } });

    expect(scan.responders).toMatchObject([{ ip: HOST_IP, responseMethod }]);
  });
});

it('lists the phone with inconclusive ports and sends it nothing', async () => {
  const lan = new SimulatedLan([]);

  const { hosts } = await runSimulatedScan(lan);

  expect(hosts).toMatchObject([
    { ip: PHONE_IP, responseMethod: 'self', ports: Array(14).fill({ state: 'inconclusive' }) },
  ]);
  expect(listIps([...lan.pings, ...lan.datagrams, ...lan.connections])).not.toContain(PHONE_IP);
});

it('paces the sweep, starting with the gateway and the known addresses in range', async () => {
  const lan = new SimulatedLan([]);

  await runSimulatedScan(lan, { knownAddresses: ['203.0.113.9', '192.0.2.200'] });

  expect(lan.pings.slice(0, 3)).toEqual([
    { ip: '192.0.2.1', timeMs: 0 },
    { ip: '192.0.2.200', timeMs: 2 },
    { ip: '192.0.2.2', timeMs: 4 },
  ]);
});

it('repeats the ping of an absent address once, and not that of a responder', async () => {
  const lan = new SimulatedLan([{ ip: HOST_IP }]);

  await runSimulatedScan(lan);

  expect(lan.pings.filter(({ ip }) => ip === '192.0.2.42')).toHaveLength(2);
  expect(lan.pings.filter(({ ip }) => ip === HOST_IP)).toHaveLength(1);
});

it.each([
  ['loses the first request', { wakeTimeMs: 600 }],
  ['loses the first request and the repeat', { wakeTimeMs: 2500 }],
  ['replies after 2.5 s', { latencyMs: 2500 }],
])('finds an ICMP-only host that %s', async (_description, behavior) => {
  const lan = new SimulatedLan([{ ip: HOST_IP, otherPortOutcome: 'timeout', ...behavior }]);

  const { responders } = await runSimulatedScan(lan);

  expect(listIps(responders)).toEqual([HOST_IP]);
});

it('finds a host that answers only multicast queries', async () => {
  const reply = buildSearchResponse(`http://${HOST_IP}:8200/`);
  const udp = { 1900: (_payload, isMulticast) => (isMulticast ? [reply] : []) };

  const { responders } = await runSimulatedScan(
    new SimulatedLan([{ ip: HOST_IP, ...FIREWALL_OPTIONS, udp }]),
  );

  expect(listIps(responders)).toEqual([HOST_IP]);
});

it('sends no multicast datagram without multicast support', async () => {
  const lan = new SimulatedLan([{ ip: HOST_IP }], { supportsMulticast: false });

  await runSimulatedScan(lan);

  expect(listIps(lan.datagrams).filter((ip) => !ip.startsWith('192.0.2.'))).toEqual([]);
});

it('ignores a reply from outside the range', async () => {
  const udp = { 1900: () => [buildSearchResponse('http://203.0.113.9/')] };
  const lan = new SimulatedLan([{ ip: '203.0.113.9', udp }]);

  const { responders } = await runSimulatedScan(lan);

  expect(responders).toEqual([]);
  expect(listIps([...lan.datagrams, ...lan.connections])).not.toContain('203.0.113.9');
});

it('does not report an absent address that has a reverse DNS name', async () => {
  const udp = { 53: serveDnsRecords([buildPtrRecord(HOST_IP, 'guest-phone.lan')]) };

  const { responders } = await runSimulatedScan(new SimulatedLan([{ ip: '192.0.2.1', udp }]));

  expect(listIps(responders)).toEqual(['192.0.2.1']);
});

it('does not report an absent address that has a Bonjour service', async () => {
  const bonjourServices = [{ ...CAST_SERVICE, hostname: 'tv.local', addresses: [HOST_IP] }];

  const { responders } = await runSimulatedScan(new SimulatedLan([], { bonjourServices }));

  expect(responders).toEqual([]);
});

it('reports a sleep proxy without the absent host or its clues', async () => {
  const udp = { 5353: serveDnsRecords(buildMdnsRecords(HOST_IP, 'tv', [CAST_SERVICE])) };

  const { responders } = await runSimulatedScan(new SimulatedLan([{ ip: '192.0.2.5', udp }]));

  expect(responders).toMatchObject([{ ip: '192.0.2.5', clues: [] }]);
});
