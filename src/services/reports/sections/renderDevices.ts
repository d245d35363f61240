import { listPortsInState } from '@/domain/network/listPortsInState';
import type { Html } from '@/domain/reports/html';
import { renderTable, type TableRow } from '@/domain/reports/renderTable';
import { i18n } from '@/i18n';
import { describeDevice, formatDeviceName, formatHistoricalLabel } from '@/i18n/deviceText';
import { joinDetails } from '@/i18n/joinDetails';
import type { Tone } from '@/theme/colors';
import type { ReviewStatus } from '@/types/device';
import type { PortProbeResult } from '@/types/probe';
import type { ReportData } from '@/types/reports';

import { listObservedDevices, type ObservedDevice } from '../listObservedDevices';
import { renderEmptySection } from './renderEmptySection';

const REVIEW_TONES: Record<ReviewStatus, Tone> = {
  unreviewed: 'neutral',
  trusted: 'success',
  unknown: 'warning',
  suspicious: 'error',
};

function formatOpenPorts(ports: PortProbeResult[]): string {
  const states = ports.map(({ state }) => state);
  if (states.includes('open')) return listPortsInState(ports, 'open').join(', ');
  if (states.includes('closed')) return i18n.t('reports.document.devices.closedPorts');
  if (states.includes('filtered')) return i18n.t('reports.document.devices.filteredPorts');
  return i18n.t('reports.document.devices.uncheckedPorts');
}

function buildRow({ device, observation }: ObservedDevice): TableRow {
  const { reviewStatus, note } = device;
  const description = joinDetails(
    formatHistoricalLabel(device),
    describeDevice(device),
    device.identityUnconfirmed && i18n.t('device.unconfirmedIdentity'),
    device.deleted && i18n.t('device.deleted'),
  );
  return {
    cells: [
      { text: formatDeviceName(device), detail: description },
      { text: observation.ip, detail: device.macAddress?.toUpperCase() },
      { text: formatOpenPorts(observation.ports) },
      { text: i18n.t(`device.reviewStatus.${reviewStatus}`), tone: REVIEW_TONES[reviewStatus] },
    ],
    note,
  };
}

export function renderDevices(data: ReportData): Html[] {
  const title = i18n.t('reports.document.devices.title', { total: data.scan.deviceCount });
  const rows = listObservedDevices(data).map(buildRow);
  if (rows.length === 0) {
    return [renderEmptySection(title, i18n.t('reports.document.devices.none'))];
  }

  return renderTable({
    title,
    columns: [
      { title: i18n.t('reports.document.column.deviceAndNote'), widthPercent: 42 },
      { title: i18n.t('reports.document.column.address'), widthPercent: 21 },
      { title: i18n.t('reports.document.column.ports'), widthPercent: 21 },
      { title: i18n.t('reports.document.column.review'), widthPercent: 16 },
    ],
    rows,
  });
}
