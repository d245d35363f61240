import { buildClue, buildHost, buildWifiInfo } from '@dev/fakes/buildHost';

import { evaluateDeviceChecks, evaluateNetworkChecks } from './evaluateChecks';

function evaluateDeviceRule(ruleId, openPorts, otherPortState = 'closed') {
  const host = buildHost({ ip: '192.0.2.30', openPorts, otherPortState });
  return evaluateDeviceChecks(host).find((check) => check.ruleId === ruleId);
}

function evaluateNetworkRule(ruleId, wifiOverrides, hosts = []) {
  const checks = evaluateNetworkChecks({ wifi: buildWifiInfo(wifiOverrides), hosts });
  return checks.find((check) => check.ruleId === ruleId);
}

function buildHttpPort(port, overrides = {}) {
  return { port, http: { statusCode: 200, isHtml: true, redirectsToHttps: false, ...overrides } };
}

it('gives the phone itself no checks', () => {
  const phone = buildHost({ ip: '192.0.2.100', responseMethod: 'self', openPorts: [23] });

  expect(evaluateDeviceChecks(phone)).toEqual([]);
});

describe.each([
  ['telnet', 23, 'fail', 10],
  ['remoteDesktop', 3389, 'warn', 6],
  ['smb', 139, 'warn', 5],
  ['smb', 445, 'warn', 5],
  ['rtsp', 554, 'warn', 5],
  ['mqtt', 1883, 'warn', 4],
  ['rawPrinting', 9100, 'warn', 2],
])('%s on port %i', (ruleId, port, outcome, weight) => {
  it(`gives ${outcome} with weight ${weight} when open`, () => {
    const evidence = { kind: 'portOpen', ports: [port] };

    expect(evaluateDeviceRule(ruleId, [port])).toEqual({ ruleId, outcome, weight, evidence });
  });

  it(`gives ${outcome} when open while every other port is filtered`, () => {
    expect(evaluateDeviceRule(ruleId, [port], 'filtered').outcome).toBe(outcome);
  });

  it.each([
    ['closed', 'pass', 'portClosed'],
    ['filtered', 'inconclusive', 'portFiltered'],
    ['inconclusive', 'inconclusive', 'portUnchecked'],
  ])('maps the state %s to %s', (state, expectedOutcome, kind) => {
    const check = evaluateDeviceRule(ruleId, [{ port, state }]);

    expect(check).toMatchObject({ outcome: expectedOutcome, evidence: { kind } });
  });
});

describe('sshProtocol', () => {
  it.each([
    [{ banner: 'SSH-1.5-Cisco-1.25' }, 'fail', 'sshProtocol1'],
    [{ banner: 'SSH-1.99-OpenSSH_3.9p1' }, 'fail', 'sshProtocol1'],
    [{ banner: 'SSH-2.0-SSH-1.2' }, 'pass', 'sshProtocol2'],
    [{ state: 'closed' }, 'pass', 'portClosed'],
    [{ banner: null }, 'inconclusive', 'sshNoBanner'],
    [{ state: 'filtered' }, 'inconclusive', 'portFiltered'],
  ])('maps %j to %s', (result, outcome, kind) => {
    const check = evaluateDeviceRule('sshProtocol', [{ port: 22, ...result }]);

    expect(check).toMatchObject({ outcome, weight: 8, evidence: { kind } });
  });
});

describe('adminPage', () => {
  const page = buildHttpPort(80);
  const prompt = buildHttpPort(80, { statusCode: 401, isHtml: false });
  const api = buildHttpPort(80, { isHtml: false });
  const httpsRedirect = buildHttpPort(80, { statusCode: 301, redirectsToHttps: true });
  const httpRedirect = buildHttpPort(80, { statusCode: 302, isHtml: false });
  const filtered8080 = { port: 8080, state: 'filtered' };
  const filtered8443 = { port: 8443, state: 'filtered' };

  it.each([
    ['HTML on 80', 'warn', 'httpOnly', [page]],
    ['HTML on 5000', 'warn', 'httpOnly', [buildHttpPort(5000)]],
    ['HTML on 8080 beside a redirect', 'warn', 'httpOnly', [httpsRedirect, buildHttpPort(8080)]],
    ['a 401 response', 'warn', 'httpOnly', [prompt]],
    ['closed ports', 'pass', 'portClosed', []],
    ['HTML with 443 open', 'pass', 'httpsOpen', [page, 443]],
    ['HTML with 8443 open', 'pass', 'httpsOpen', [page, 8443]],
    ['a redirect to HTTPS', 'pass', 'httpsRedirect', [httpsRedirect]],
    ['a response without HTML', 'pass', 'httpNoPage', [api]],
    ['HTML with 8443 filtered', 'inconclusive', 'httpsUnknown', [page, filtered8443]],
    ['an open port without a response', 'inconclusive', 'httpNoResponse', [80]],
    ['an empty redirect to HTTP', 'inconclusive', 'httpRedirect', [httpRedirect]],
    ['no page with 8080 filtered', 'inconclusive', 'portFiltered', [api, filtered8080]],
  ])('maps %s to %s', (_description, outcome, kind, ports) => {
    const check = evaluateDeviceRule('adminPage', ports);

    expect(check).toMatchObject({ outcome, weight: 5, evidence: { kind } });
  });
});

describe('wifiEncryption', () => {
  it.each([
    ['open', 'fail'],
    ['wep', 'fail'],
    ['enhancedOpen', 'pass'],
    ['personal', 'pass'],
    ['enterprise', 'pass'],
    [null, 'inconclusive'],
  ])('maps %s to %s', (security, outcome) => {
    const check = evaluateNetworkRule('wifiEncryption', { security });

    expect(check).toMatchObject({ outcome, weight: 10 });
  });
});

describe('upnpPortMapping', () => {
  const mappingClue = buildClue('upnp', 'service', 'WANIPConnection');

  it.each([
    [mappingClue, 'warn', 'upnpMapping'],
    [buildClue('upnp', 'service', 'WANPPPConnection'), 'warn', 'upnpMapping'],
    [buildClue('upnp', 'service', 'ContentDirectory'), 'pass', 'upnpNoMapping'],
    [buildClue('upnp', 'software', 'MiniUPnPd/2.3'), 'inconclusive', 'upnpNoDescription'],
    [buildClue('mdns', 'service', '_http._tcp'), 'inconclusive', 'upnpNoResponse'],
  ])('maps the gateway clue %j to %s', (clue, outcome, kind) => {
    const gateway = buildHost({ ip: '192.0.2.1', clues: [clue] });

    const check = evaluateNetworkRule('upnpPortMapping', {}, [gateway]);

    expect(check).toMatchObject({ outcome, weight: 4, evidence: { kind } });
  });

  it.each([
    ['192.0.2.1', 'gatewayNoResponse'],
    [null, 'gatewayWithheld'],
  ])('ignores another host when gatewayIp is %s', (gatewayIp, kind) => {
    const host = buildHost({ ip: '192.0.2.2', clues: [mappingClue] });

    const check = evaluateNetworkRule('upnpPortMapping', { gatewayIp }, [host]);

    expect(check).toMatchObject({ outcome: 'inconclusive', evidence: { kind } });
  });
});
