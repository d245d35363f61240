import { buildWifiInfo } from '@dev/fakes/buildHost';
import { recordScan } from '@dev/testing/recordScan';

const NEW_WIFI = buildWifiInfo({
  ip: '198.51.100.100',
  gatewayIp: '198.51.100.1',
  ssid: 'Fibre',
  bssid: '3c:a6:2f:00:00:01',
});

/** Joins another Wi-Fi and scans `hosts`, each moved to 198.51.100.0/24. */
export function recordScanOnNewSubnet(services, hosts): Promise<string> {
  services.wifi.setWifiInfo(NEW_WIFI);
  const movedHosts = hosts.map((host) => ({
    ...host,
    ip: host.ip.replace('192.0.2', '198.51.100'),
  }));
  return recordScan(services, movedHosts);
}
