import { range } from 'es-toolkit';

import { ARP_TIMEOUT_MS, CONNECT_TIMEOUT_MS, SCAN_PORTS } from '@/config/scan';

import { buildHttpResponse, buildSearchResponse } from './testing/packets';
import {
  findPort,
  FIREWALL_OPTIONS,
  IOS_OPTIONS,
  listIps,
  runSimulatedScan,
} from './testing/runSimulatedScan';
import { installFakeTimers, SimulatedLan } from './testing/SimulatedLan';

installFakeTimers();

const HOST_IP = '192.0.2.41';

function listConnections(lan, port) {
  return lan.connections.filter((entry) => entry.ip === HOST_IP && entry.port === port);
}

it.each([
  ['open', 1, { tcp: { 443: '' } }],
  ['closed', 1, { otherPortOutcome: 'refused' }],
  ['filtered', 2, { otherPortOutcome: 'timeout' }],
  ['inconclusive', 2, { otherPortOutcome: 'error' }],
  ['open', 1, { ...FIREWALL_OPTIONS, tcp: { 443: '' } }],
  ['filtered', 2, { ...FIREWALL_OPTIONS, tcp: { 8443: '' } }],
])('reports %s after %i attempts for %j', async (state, attemptCount, behavior) => {
  const lan = new SimulatedLan([{ ip: HOST_IP, ...behavior }]);

  const { responders } = await runSimulatedScan(lan);

  expect(findPort(responders[0], 443).state).toBe(state);
  expect(listConnections(lan, 443)).toHaveLength(attemptCount);
});

it('reports a port as open when only the retry connects', async () => {
  const host = { ip: HOST_IP, otherPortOutcome: 'timeout', tcp: {} };
  setTimeout(() => (host.tcp = { 443: '' }), 300);

  const { responders } = await runSimulatedScan(new SimulatedLan([host]));

  expect(findPort(responders[0], 443).state).toBe('open');
});

it('finds a known TCP-only host that loses the first connection', async () => {
  const wakeTimeMs = ARP_TIMEOUT_MS + CONNECT_TIMEOUT_MS / 2;
  const lan = new SimulatedLan([
    { ip: HOST_IP, ...FIREWALL_OPTIONS, tcp: { 443: '' }, wakeTimeMs },
  ]);

  const { responders } = await runSimulatedScan(lan, { knownAddresses: [HOST_IP] });

  expect(listIps(responders)).toEqual([HOST_IP]);
  expect(listConnections(lan, 443)).toHaveLength(2);
});

it('reports the banner and HTTP summary of an open port', async () => {
  const page = buildHttpResponse({ headers: ['Server: lighttpd'], body: '<html></html>' });

  const { responders } = await runSimulatedScan(
    new SimulatedLan([{ ip: HOST_IP, tcp: { 80: page } }]),
  );

  expect(findPort(responders[0], 80)).toEqual({
    port: 80,
    state: 'open',
    banner: 'lighttpd',
    http: { statusCode: 200, isHtml: true, redirectsToHttps: false },
  });
});

it('writes only to the HTTP and RTSP ports, even if LOCATION names port 9100', async () => {
  const tcp = Object.fromEntries(SCAN_PORTS.map((port) => [port, '']));
  const udp = { 1900: () => [buildSearchResponse(`http://${HOST_IP}:9100/`)] };
  const lan = new SimulatedLan([{ ip: HOST_IP, tcp, udp }]);

  await runSimulatedScan(lan);

  const writes = lan.connections.filter(({ writtenText }) => writtenText !== '');
  expect(writes.map(({ port, writtenText }) => `${port} ${writtenText.split(' ')[0]}`)).toEqual([
    '80 GET',
    '554 OPTIONS',
    '5000 GET',
    '8080 GET',
  ]);
});

it('keeps port probes and description requests within 32 connections', async () => {
  const hosts = range(10, 50).map((octet) => {
    const ip = `192.0.2.${octet}`;
    const udp = { 1900: () => [buildSearchResponse(`http://${ip}:8200/`)] };
    return { ip, otherPortOutcome: 'timeout', udp };
  });
  const lan = new SimulatedLan(hosts);

  await runSimulatedScan(lan);

  expect(lan.maxConnectionCount).toBe(32);
});

it('connects to no unreachable address other than the interception sample', async () => {
  const lan = new SimulatedLan([]);

  await runSimulatedScan(lan);

  expect(new Set(listIps(lan.connections)).size).toBe(6);
});

it('probes every port of every address when no ping ends unreachable', async () => {
  const lan = new SimulatedLan([], IOS_OPTIONS);

  await runSimulatedScan(lan);

  expect(new Set(lan.connections.map(({ ip, port }) => `${ip}:${port}`)).size).toBe(253 * 14);
});

it('probes a late responder before the queued silent addresses', async () => {
  const lan = new SimulatedLan([{ ip: '192.0.2.250', latencyMs: 4000 }], IOS_OPTIONS);

  await runSimulatedScan(lan);

  const connectedIps = listIps(lan.connections);
  expect(connectedIps.slice(0, connectedIps.indexOf('192.0.2.30'))).toContain('192.0.2.250');
});

describe.each([
  ['Android', {}],
  ['iOS', IOS_OPTIONS],
])('with port 80 intercepted on %s', (_platform, options) => {
  const interceptedPorts = { 80: buildHttpResponse({ body: '<title>Captive portal</title>' }) };

  it('reports only real hosts, in the result and in all progress', async () => {
    const host = { ip: HOST_IP, ...FIREWALL_OPTIONS, tcp: { 8443: '' } };

    const scan = await runSimulatedScan(new SimulatedLan([host], { ...options, interceptedPorts }));

    expect(listIps(scan.responders)).toEqual([HOST_IP]);
    expect(scan.reports.filter(({ hosts }) => hosts.length > 2)).toEqual([]);
  });

  it("discards the port's result and clues", async () => {
    const lan = new SimulatedLan([{ ip: HOST_IP }], { ...options, interceptedPorts });

    const scan = await runSimulatedScan(lan);

    expect(scan.interceptedPorts).toEqual([80]);
    expect(findPort(scan.responders[0], 80)).toMatchObject({ state: 'inconclusive', http: null });
    expect(scan.responders[0].clues).toEqual([]);
  });

  it('keeps only the ports that differ between hosts after an abort before the check', async () => {
    const hosts = [{ ip: '192.0.2.2', tcp: { 443: '' } }, { ip: '192.0.2.3' }];
    const lan = new SimulatedLan(hosts, { ...options, interceptedPorts });

    const { responders } = await runSimulatedScan(lan, { abortTimeMs: 300 });

    expect(findPort(responders[0], 80).state).toBe('inconclusive');
    expect(findPort(responders[0], 443).state).toBe('open');
  });
});

it('does not mistake 40 hosts that ignore ICMP for interception', async () => {
  const hosts = range(10, 50).map((octet) => ({ ip: `192.0.2.${octet}`, ignoresPing: true }));

  const scan = await runSimulatedScan(new SimulatedLan(hosts));

  expect(scan.interceptedPorts).toEqual([]);
  expect(scan.responders).toHaveLength(40);
});

it('does not mistake hosts that lose their first ping in a full subnet for interception', async () => {
  const hosts = range(2, 14).map((octet) => ({ ip: `192.0.2.${octet}`, pingLossEndMs: 1000 }));

  const scan = await runSimulatedScan(new SimulatedLan(hosts), {
    wifi: { ip: '192.0.2.14', prefixLength: 28 },
  });

  expect(scan.interceptedPorts).toEqual([]);
});
