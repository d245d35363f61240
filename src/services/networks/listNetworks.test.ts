import { trustDevices } from '@/services/devices/trustDevices';
import { getScanResult } from '@/services/scan/getScanResult';
import { dumpTables, findDevice, getLatestNetwork } from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, TV, VISITOR } from '@dev/testing/testHosts';

import { deleteNetwork } from './deleteNetwork';
import { listNetworks } from './listNetworks';
import { mergeNetworks } from './mergeNetworks';
import { renameNetwork } from './renameNetwork';
import { recordScanOnNewSubnet } from './testing/recordScanOnNewSubnet';

let services;
let networkId;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, TV]);
  networkId = (await getLatestNetwork(services)).id;
});

it('lists the most recently seen network first, with its counts', async () => {
  await trustDevices(services, [(await findDevice(services, 'lounge-tv')).id]);

  await recordScanOnNewSubnet(services, [VISITOR]);

  expect(await listNetworks(services)).toMatchObject([
    { ssid: 'Fibre', deviceCount: 2, reviewCount: 1 },
    { ssid: 'Maple Street', deviceCount: 3, reviewCount: 1 },
  ]);
});

it('keeps a trimmed custom name through later scans', async () => {
  await renameNetwork(services, { networkId, customName: " Mum's; -- " });

  const { scan } = await getScanResult(services, await recordScan(services, [GATEWAY]));

  expect(scan.networkName).toBe("Mum's; --");
});

it('reverts to the SSID for an empty name', async () => {
  await renameNetwork(services, { networkId, customName: 'Home' });

  await renameNetwork(services, { networkId, customName: '' });

  expect(await getLatestNetwork(services)).toMatchObject({ customName: null });
});

it('rejects a name of 41 characters', async () => {
  const customName = 'x'.repeat(41);

  await expect(renameNetwork(services, { networkId, customName })).rejects.toThrow('maxLength');
});

it('leaves the other networks unchanged when one is deleted', async () => {
  const expected = await dumpTables(services);
  await recordScanOnNewSubnet(services, [VISITOR]);

  await deleteNetwork(services, (await getLatestNetwork(services)).id);

  expect(await dumpTables(services)).toEqual(expected);
});

it('leaves no row when a network with merged devices, events and aliases is deleted', async () => {
  await recordScan(services, [GATEWAY, VISITOR]);
  await recordScanOnNewSubnet(services, [TV]);
  const knownNetworkId = (await getLatestNetwork(services)).id;

  await deleteNetwork(services, await mergeNetworks(services, { networkId, knownNetworkId }));

  expect(Object.values(await dumpTables(services)).flat()).toEqual([]);
});
