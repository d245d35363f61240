import { deleteNetwork } from '@/services/networks/deleteNetwork';
import { listNetworks } from '@/services/networks/listNetworks';
import type { Services } from '@/types/services';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { loadSampleHistory } from '@dev/sample/loadSampleHistory';
import {
  clearCameraName,
  addVisitorHost,
  movePrinter,
  removeTablet,
} from '@dev/sample/sampleChanges';
import { SAMPLE_HOSTS, SAMPLE_WIFI } from '@dev/sample/sampleHome';
import { OFFICE_HOSTS, OFFICE_WIFI } from '@dev/sample/sampleOffice';

import type { PanelAction, PanelSection } from './types';

export function createNetworkSection(
  services: Services,
  { scanProbe, wifi }: FakeServices,
): PanelSection {
  function createHostAction(label: string, changeHosts: typeof addVisitorHost): PanelAction {
    return {
      label,
      run: () => {
        scanProbe.hosts = changeHosts(scanProbe.hosts);
        return `${scanProbe.hosts.length} hosts will respond to the next scan.`;
      },
    };
  }

  function joinNetwork(wifiInfo: typeof SAMPLE_WIFI, hosts: typeof SAMPLE_HOSTS): string {
    scanProbe.hosts = hosts;
    wifi.setWifiInfo(wifiInfo);
    return `Joined ${wifiInfo.ssid}.`;
  }

  function disconnectWifi(): string {
    wifi.setWifiInfo(null);
    return 'Wi-Fi is off.';
  }

  /** An observation is never dated before an earlier scan's, so the saved home is deleted first. */
  async function replaceHistory(): Promise<string> {
    const home = (await listNetworks(services)).find(({ ssid }) => ssid === SAMPLE_WIFI.ssid);
    if (home) await deleteNetwork(services, home.id);
    return `Replaced the sample home with ${await loadSampleHistory(services)} scans.`;
  }

  return {
    title: 'Network',
    description: 'Changes what the next scan finds.',
    actions: [
      createHostAction('Join a device', addVisitorHost),
      createHostAction('Move the printer', movePrinter),
      createHostAction('Remove the tablet', removeTablet),
      createHostAction('Clear the camera’s name', clearCameraName),
      { label: 'Drop Wi-Fi', run: disconnectWifi },
      { label: 'Join the home', run: () => joinNetwork(SAMPLE_WIFI, SAMPLE_HOSTS) },
      { label: 'Join the office', run: () => joinNetwork(OFFICE_WIFI, OFFICE_HOSTS) },
      { label: 'Load a month of history', run: replaceHistory },
    ],
  };
}
