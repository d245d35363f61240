import { getDeviceDetail } from '@/services/devices/getDeviceDetail';
import { getObservation } from '@/services/devices/getObservation';
import { listDevices } from '@/services/devices/listDevices';
import { listObservations } from '@/services/devices/listObservations';
import { compareScans } from '@/services/history/compareScans';
import { listHistory } from '@/services/history/listHistory';
import { getNetworkOverview } from '@/services/networks/getNetworkOverview';
import { listNetworks } from '@/services/networks/listNetworks';
import { buildCsvReport } from '@/services/reports/buildCsvReport';
import { loadReportData } from '@/services/reports/loadReportData';

import { getStorageUsage } from '../getStorageUsage';

async function readNetwork(services, network) {
  return {
    ...network,
    overview: await getNetworkOverview(services, network.id),
    devices: await listDevices(services, network.id),
  };
}

async function readDevice(services, deviceId: string) {
  const { items } = await listObservations(services, { deviceId, offset: 0 });
  return {
    ...(await getDeviceDetail(services, deviceId)),
    observations: await Promise.all(items.map((item) => getObservation(services, item))),
  };
}

async function readReport(services, afterScanId: string) {
  const data = await loadReportData(services, afterScanId);
  const beforeScanId = data.previousScan?.id;
  return {
    ...data,
    csv: buildCsvReport(data),
    comparison: beforeScanId && (await compareScans(services, { beforeScanId, afterScanId })),
  };
}

/** Runs the queries of every screen, for each network, device and scan on History's first page. */
export async function readViews(services) {
  const summaries = await listNetworks(services);
  const networks = await Promise.all(summaries.map((network) => readNetwork(services, network)));
  const devices = networks.flatMap((network) => network.devices);
  const { items: history } = await listHistory(services, { offset: 0 });
  const scans = history.filter(({ kind }) => kind === 'scan');
  return {
    networks,
    history,
    details: await Promise.all(devices.map(({ id }) => readDevice(services, id))),
    reports: await Promise.all(scans.map(({ id }) => readReport(services, id))),
    storage: (await getStorageUsage(services)).database,
  };
}
