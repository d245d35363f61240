import { range } from 'es-toolkit';

import { formatClues } from './testing/clueAssertions';
import {
  buildDnsResponse,
  buildHttpResponse,
  buildMdnsRecords,
  buildNodeStatus,
  buildPtrRecord,
  buildSearchResponse,
  CAST_SERVICE,
  GATEWAY_DESCRIPTION,
} from './testing/packets';
import { listIps, runSimulatedScan } from './testing/runSimulatedScan';
import { installFakeTimers, serveDnsRecords, SimulatedLan } from './testing/SimulatedLan';

installFakeTimers();

const HOST_IP = '192.0.2.41';
const CAST_RECORDS = buildMdnsRecords(HOST_IP, 'Chromecast', [CAST_SERVICE]);
const CAST_CLUES = [
  'friendlyName=Living Room TV',
  'hostname=Chromecast',
  'model=Chromecast',
  'service=_googlecast._tcp',
  'stableId=4f1c2d3e5a6b7c8d',
];

async function scanHostClues(lan, options) {
  const { hosts } = await runSimulatedScan(lan, options);
  return hosts.find(({ ip }) => ip === HOST_IP).clues;
}

it('resolves a service through unicast mDNS queries alone', async () => {
  const host = { ip: HOST_IP, udp: { 5353: serveDnsRecords(CAST_RECORDS) } };

  const clues = await scanHostClues(new SimulatedLan([host], { supportsMulticast: false }));

  expect(formatClues(clues)).toEqual(CAST_CLUES);
});

it('resolves the service of a host that takes 900 ms for each reply', async () => {
  const host = { ip: HOST_IP, latencyMs: 900, udp: { 5353: serveDnsRecords(CAST_RECORDS) } };

  const clues = await scanHostClues(new SimulatedLan([host], { supportsMulticast: false }));

  expect(formatClues(clues)).toEqual(CAST_CLUES);
});

it('gets equal clues from the Bonjour browser and from raw mDNS', async () => {
  const bonjourServices = [
    { ...CAST_SERVICE, hostname: 'Chromecast.local.', addresses: [HOST_IP] },
  ];
  const udp = { 5353: serveDnsRecords(CAST_RECORDS) };

  const browserClues = await scanHostClues(
    new SimulatedLan([{ ip: HOST_IP }], { bonjourServices }),
  );
  const rawClues = await scanHostClues(new SimulatedLan([{ ip: HOST_IP, udp }]));

  expect(browserClues).toEqual(rawClues);
});

it('assigns mDNS records from another sender to the address in their A record', async () => {
  const reflector = { ip: '192.0.2.1', udp: { 5353: () => [buildDnsResponse(CAST_RECORDS)] } };

  const clues = await scanHostClues(new SimulatedLan([reflector, { ip: HOST_IP }]));

  expect(formatClues(clues)).toEqual(CAST_CLUES);
});

it('repeats a lost NetBIOS request to a host that answered the ping', async () => {
  const handleRequest = jest.fn(() => [buildNodeStatus('DESKTOP')]).mockReturnValueOnce([]);

  const clues = await scanHostClues(
    new SimulatedLan([{ ip: HOST_IP, udp: { 137: handleRequest } }]),
  );

  expect(formatClues(clues)).toContain('hostname=DESKTOP');
});

it('fetches a UPnP description once, however often it is announced', async () => {
  const udp = { 1900: () => [buildSearchResponse(`http://${HOST_IP}:8200/root.xml`)] };
  const tcp = { 8200: buildHttpResponse({ body: GATEWAY_DESCRIPTION }) };
  const lan = new SimulatedLan([{ ip: HOST_IP, udp, tcp }]);

  const clues = await scanHostClues(lan);

  expect(formatClues(clues)).toContain('service=WANIPConnection');
  expect(lan.connections.filter(({ port }) => port === 8200)).toMatchObject([
    { writtenText: expect.stringContaining('GET /root.xml ') },
  ]);
});

it('caps the descriptions that it fetches from one host', async () => {
  const replies = range(100).map((index) => buildSearchResponse(`http://${HOST_IP}:8200/${index}`));
  const lan = new SimulatedLan([{ ip: HOST_IP, udp: { 1900: () => replies } }]);

  await runSimulatedScan(lan);

  expect(lan.connections.filter(({ port }) => port === 8200)).toHaveLength(8);
});

it("prefers the configured DNS server's name to the gateway's faster reply", async () => {
  const buildServer = (ip, hostname, latencyMs) => ({
    ip,
    latencyMs,
    udp: { 53: serveDnsRecords([buildPtrRecord(HOST_IP, hostname)]) },
  });
  const servers = [
    buildServer('192.0.2.1', 'dhcp-tv.lan', 5),
    buildServer('192.0.2.2', 'tv.lan', 90),
  ];

  const clues = await scanHostClues(new SimulatedLan([...servers, { ip: HOST_IP }]), {
    wifi: { dnsServers: ['192.0.2.2'] },
  });

  expect(clues).toEqual([
    { source: 'reverseDns', serviceType: null, kind: 'hostname', value: 'tv' },
  ]);
});

it('sends no reverse DNS query to a server outside the subnet', async () => {
  const lan = new SimulatedLan([{ ip: HOST_IP }]);

  await runSimulatedScan(lan, { wifi: { dnsServers: ['203.0.113.53', '2001:db8::53'] } });

  const queries = lan.datagrams.filter(({ port }) => port === 53);
  expect(new Set(listIps(queries))).toEqual(new Set(['192.0.2.1']));
});

it('loses only the clues of a malformed reply', async () => {
  const sendInvalidBytes = () => [Buffer.from('ffffffff', 'hex')];
  const udp = {
    137: sendInvalidBytes,
    1900: sendInvalidBytes,
    5353: serveDnsRecords(CAST_RECORDS),
  };

  const clues = await scanHostClues(new SimulatedLan([{ ip: HOST_IP, udp }]));

  expect(formatClues(clues)).toEqual(CAST_CLUES);
});

it('keeps the reverse DNS name from a gateway that replies after 1.5 s', async () => {
  const udp = { 53: serveDnsRecords([buildPtrRecord(HOST_IP, 'tv.lan')]) };

  const clues = await scanHostClues(
    new SimulatedLan([{ ip: '192.0.2.1', latencyMs: 1500, udp }, { ip: HOST_IP }]),
  );

  expect(formatClues(clues)).toEqual(['hostname=tv']);
});
