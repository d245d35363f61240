import { DAY_MS } from '@/config/time';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';

import { matchNetwork } from './matchNetwork';
import { GATEWAY_IP, GLOBAL_MAC, IP_A } from './testing/fixtures';
import { MemoryInventory } from './testing/MemoryInventory';

const WITHHELD = { ssid: null, bssid: null };
const OTHER_WIFI = { ssid: 'Maple Street 5G', bssid: '50:c7:bf:00:00:99' };
const ROUTER = { ip: GATEWAY_IP, reverseDnsName: 'rt-ax58u' };

function buildHosts(...hostnames) {
  return hostnames.map((hostname, index) => ({ ip: `192.0.2.${index + 10}`, hostname }));
}

function buildCandidate(hosts, wifi = {}, id = 'home') {
  const inventory = new MemoryInventory(wifi, id);
  inventory.recordScan(...hosts);
  return inventory;
}

function getMatchedNetworkId(wifi, hosts, ...candidates) {
  return matchNetwork({ wifi: buildWifiInfo(wifi), hosts: hosts.map(buildHost), candidates })?.id;
}

describe('matchNetwork', () => {
  it.each([{ prefixLength: 25 }, { gatewayIp: '192.0.2.254' }])(
    'has no candidate for %j',
    (wifi) => {
      expect(getMatchedNetworkId(wifi, [], buildCandidate([]))).toBeUndefined();
    },
  );

  it('accepts a withheld gateway address', () => {
    expect(getMatchedNetworkId({ gatewayIp: null }, [], buildCandidate([]))).toBe('home');
  });

  it('matches a known BSSID although every device differs', () => {
    const home = buildCandidate(buildHosts('nas', 'den'));

    expect(getMatchedNetworkId({}, buildHosts('till', 'desk'), home)).toBe('home');
  });

  it.each([{ macAddress: GLOBAL_MAC }, { stableId: 'udn-1' }])(
    'matches a gateway with %j',
    (identifier) => {
      const router = { ...ROUTER, ...identifier };
      const home = buildCandidate([router, ...buildHosts('nas', 'den')]);

      expect(getMatchedNetworkId(OTHER_WIFI, [router, ...buildHosts('till', 'desk')], home)).toBe(
        'home',
      );
    },
  );

  describe('with a gateway identifier that the router model can share', () => {
    const router = { ...ROUTER, stableId: 'factory-udn' };
    const CAFE_WIFI = { ssid: 'Corner Café', bssid: '50:c7:bf:12:34:56' };

    it('separates an access point with another SSID on another unit', () => {
      const home = buildCandidate([router, ...buildHosts('nas')]);

      expect(getMatchedNetworkId(CAFE_WIFI, [router], home)).toBeUndefined();
    });

    it('matches an extender with its own SSID when another known device responds', () => {
      const home = buildCandidate([router, ...buildHosts('nas', 'den', 'loft', 'shed')]);
      const hosts = [router, ...buildHosts('nas', 'till', 'desk', 'bar')];

      expect(getMatchedNetworkId(CAFE_WIFI, hosts, home)).toBe('home');
    });

    it('separates three unknown devices from three known ones without an SSID', () => {
      const home = buildCandidate([router, ...buildHosts('nas', 'den', 'loft')]);
      const hosts = [router, ...buildHosts('till', 'desk', 'bar')];

      expect(getMatchedNetworkId(WITHHELD, hosts, home)).toBeUndefined();
    });
  });

  it.each([{ bssid: OTHER_WIFI.bssid }, OTHER_WIFI, WITHHELD])(
    'matches the same devices on %j',
    (wifi) => {
      const hosts = buildHosts('nas', 'den');

      expect(getMatchedNetworkId(wifi, hosts, buildCandidate(hosts))).toBe('home');
    },
  );

  it('matches after the router is replaced and the other devices stay', () => {
    const hosts = buildHosts('nas', 'den');
    const home = buildCandidate([{ ...ROUTER, stableId: 'udn-1' }, ...hosts]);

    expect(
      getMatchedNetworkId(OTHER_WIFI, [{ ...ROUTER, stableId: 'udn-2' }, ...hosts], home),
    ).toBe('home');
  });

  it('matches by reverse DNS names when mDNS is silent', () => {
    const hosts = buildHosts('nas', 'den');
    const silentHosts = hosts.map(({ ip, hostname }) => ({ ip, reverseDnsName: hostname }));

    expect(getMatchedNetworkId(OTHER_WIFI, silentHosts, buildCandidate(hosts))).toBe('home');
  });

  it('separates home and office with one router hostname, one laptop and this phone in common', () => {
    const common = [ROUTER, { ip: IP_A, responseMethod: 'self', hostname: 'work-phone' }];
    const home = buildCandidate([...common, ...buildHosts('study-laptop', 'nas')], WITHHELD);

    const networkId = getMatchedNetworkId(
      WITHHELD,
      [...common, ...buildHosts('study-laptop', 'till')],
      home,
    );

    expect(networkId).toBeUndefined();
  });

  it('separates networks with one SSID that share less than half of the smaller set', () => {
    const home = buildCandidate(buildHosts('laptop', 'tablet', 'nas', 'den', 'attic'));
    const hosts = buildHosts('laptop', 'tablet', 'till', 'desk', 'lobby');

    expect(getMatchedNetworkId({ bssid: OTHER_WIFI.bssid }, hosts, home)).toBeUndefined();
  });

  it('separates different SSIDs when the only common hostnames are generic', () => {
    const hosts = buildHosts('iPhone', 'Android');

    expect(getMatchedNetworkId(OTHER_WIFI, hosts, buildCandidate(hosts))).toBeUndefined();
  });

  it.each([
    [{ bssid: null }, 'home'],
    [WITHHELD, 'recent'],
  ])(
    'without evidence, prefers an equal SSID to the most recent candidate (%j)',
    (wifi, expected) => {
      const recent = buildCandidate([], WITHHELD, 'recent');
      recent.advanceTime(DAY_MS);
      recent.recordScan();

      expect(getMatchedNetworkId(wifi, [ROUTER], buildCandidate([]), recent)).toBe(expected);
    },
  );
});
