import { isFinding } from '@/domain/security/outcomes';
import { getDeviceDetail } from '@/services/devices/getDeviceDetail';
import { deleteScan } from '@/services/history/deleteScan';
import { recordCancelledScan } from '@/services/scan/testing/partialScans';
import { findDevice } from '@/services/scan/testing/queries';
import { buildPorts, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { NAMED_GATEWAY, PRINTER } from '@dev/testing/testHosts';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function listFindingRuleIds(name) {
  const { checks } = await getDeviceDetail(services, (await findDevice(services, name)).id);
  return checks.filter(isFinding).map(({ ruleId }) => ruleId);
}

it('clears a finding when its port closes', async () => {
  await recordScan(services, [PRINTER]);

  await recordScan(services, [{ ...PRINTER, ports: buildPorts() }]);

  expect(await listFindingRuleIds('printer-1')).toEqual([]);
});

it('keeps a finding after a scan that did not probe its port', async () => {
  await recordScan(services, [PRINTER]);

  await recordCancelledScan(services, [{ ...PRINTER, ports: buildPorts([], 'inconclusive') }]);

  expect(await listFindingRuleIds('printer-1')).toEqual(['rawPrinting']);
});

it('keeps a finding after its scan is deleted', async () => {
  await deleteScan(services, await recordScan(services, [PRINTER]));

  expect(await listFindingRuleIds('printer-1')).toEqual(['rawPrinting']);
});

it('gives network findings to the gateway only', async () => {
  services.wifi.setWifiInfo(buildWifiInfo({ security: 'wep' }));

  await recordScan(services, [NAMED_GATEWAY, PRINTER]);

  expect(await listFindingRuleIds('gateway-1')).toEqual(['wifiEncryption']);
  expect(await listFindingRuleIds('printer-1')).toEqual(['rawPrinting']);
});
