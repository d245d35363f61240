import { buildWifiInfo } from '@dev/fakes/buildHost';

import { createScanProbe } from './createScanProbe';
import { formatClues } from './testing/clueAssertions';
import { buildHttpResponse, buildSearchResponse, GATEWAY_DESCRIPTION } from './testing/packets';
import { listIps, PHONE_IP } from './testing/runSimulatedScan';
import { installFakeTimers, SimulatedLan } from './testing/SimulatedLan';

installFakeTimers();

const GATEWAY = {
  ip: '192.0.2.1',
  udp: { 1900: () => [buildSearchResponse('http://192.0.2.1:49152/')] },
  tcp: { 49152: buildHttpResponse({ body: GATEWAY_DESCRIPTION }) },
};

async function identifyAddresses(lan, addresses) {
  const request = { wifi: buildWifiInfo(), addresses, signal: new AbortController().signal };
  const hosts = createScanProbe(lan.createTransports()).identifyHosts(request);
  await jest.runAllTimersAsync();
  return hosts;
}

it('returns the clues of the addresses that respond', async () => {
  const hosts = await identifyAddresses(new SimulatedLan([GATEWAY]), [GATEWAY.ip, '192.0.2.9']);

  expect(listIps(hosts)).toEqual([GATEWAY.ip]);
  expect(formatClues(hosts[0].clues)).toContain('stableId=aaaa1111-3333');
});

it('contacts only the requested hosts inside the subnet', async () => {
  const lan = new SimulatedLan([GATEWAY, { ip: '192.0.2.41' }]);

  await identifyAddresses(lan, [GATEWAY.ip, PHONE_IP, '203.0.113.9']);

  const contactedIps = listIps([...lan.pings, ...lan.datagrams, ...lan.connections]);
  expect(new Set(contactedIps)).toEqual(new Set([GATEWAY.ip]));
});

it('connects only to fetch the description', async () => {
  const lan = new SimulatedLan([GATEWAY]);

  await identifyAddresses(lan, [GATEWAY.ip]);

  expect(lan.connections).toMatchObject([{ port: 49152 }]);
});
