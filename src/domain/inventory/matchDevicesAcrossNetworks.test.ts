import { matchDevicesAcrossNetworks } from './matchDevicesAcrossNetworks';
import { GATEWAY_IP, GLOBAL_MAC, IP_A, IP_B } from './testing/fixtures';
import { MemoryInventory } from './testing/MemoryInventory';

function buildDevices(networkId, ...scans) {
  const inventory = new MemoryInventory({}, networkId);
  for (const hosts of scans) inventory.recordScan(...hosts);
  return inventory.devices;
}

describe('matchDevicesAcrossNetworks', () => {
  it.each([
    { macAddress: GLOBAL_MAC },
    { stableId: 'udn-1' },
    { hostname: 'nas' },
    { responseMethod: 'self' },
  ])('matches by %j', (host) => {
    const devices = buildDevices('new', [{ ip: '198.51.100.7', ...host }]);
    const knownDevices = buildDevices('old', [{ ip: IP_A, ...host }]);

    expect(matchDevicesAcrossNetworks(devices, knownDevices)).toEqual([
      { deviceId: devices[0].id, knownDeviceId: knownDevices[0].id },
    ]);
  });

  it.each([
    { ip: IP_A },
    { ip: IP_A, hostname: 'iPhone' },
    { ip: IP_A, reverseDnsName: 'nas' },
    { ip: GATEWAY_IP, hostname: 'rt-ax58u' },
  ])('does not match by %j', (host) => {
    expect(
      matchDevicesAcrossNetworks(buildDevices('new', [host]), buildDevices('old', [host])),
    ).toEqual([]);
  });

  it('ignores a hostname that two devices of one network have', () => {
    const plugs = [IP_A, IP_B].map((ip) => ({ ip, hostname: 'smart-plug' }));

    expect(
      matchDevicesAcrossNetworks(buildDevices('new', [plugs[0]]), buildDevices('old', plugs)),
    ).toEqual([]);
  });

  it('ignores unconfirmed clues', () => {
    const host = { ip: IP_A, stableId: 'udn-1' };
    const knownDevices = buildDevices('old', [{ ip: IP_A }], [host]);

    expect(matchDevicesAcrossNetworks(buildDevices('new', [host]), knownDevices)).toEqual([]);
  });
});
