import { sortBy } from 'es-toolkit';

import { type Html, html } from '@/domain/reports/html';
import { renderTable, type TableRow } from '@/domain/reports/renderTable';
import { i18n } from '@/i18n';
import { describeChange } from '@/i18n/changeText';
import { formatDeviceName } from '@/i18n/deviceText';
import { formatTimestamp } from '@/i18n/reportText';
import type { ReportData } from '@/types/reports';
import type { ChangeEntry } from '@/types/scanViews';

import { renderEmptySection } from './renderEmptySection';

const CHANGE_LABELS = {
  added: { group: 'added', tone: 'info' },
  returned: { group: 'added', tone: 'info' },
  missing: { group: 'missing', tone: 'neutral' },
  renamed: { group: 'renamed', tone: 'warning' },
  ipChanged: { group: 'ipChanged', tone: 'warning' },
  portOpened: { group: 'ports', tone: 'warning' },
  portClosed: { group: 'ports', tone: 'warning' },
} as const;

function buildRow(change: ChangeEntry, ip: string | undefined): TableRow {
  const { group, tone } = CHANGE_LABELS[change.kind];
  return {
    cells: [
      { text: formatDeviceName(change.device), detail: ip },
      { text: i18n.t(`changes.group.${group}`), tone },
      { text: describeChange(change) },
    ],
  };
}

export function renderChanges({ changes, entries, previousScan }: ReportData): Html[] {
  const title = i18n.t('changes.title');
  if (changes.length === 0) {
    const messageKey = previousScan ? 'none' : 'noPreviousScan';
    return [renderEmptySection(title, i18n.t(`reports.document.changes.${messageKey}`))];
  }

  const time = previousScan && formatTimestamp(previousScan.startedAt);
  const baseline =
    time && html`<p>${i18n.t('reports.document.changes.previousScan', { time })}</p>`;
  const ipByDeviceId = new Map(entries.map(({ device, ip }) => [device.id, ip]));
  return renderTable({
    title,
    heading: html`<h2>${title}</h2>
      ${baseline}`,
    columns: [
      { title: i18n.t('reports.document.column.device'), widthPercent: 42 },
      { title: i18n.t('reports.document.column.change'), widthPercent: 21 },
      { title: i18n.t('reports.document.column.detail'), widthPercent: 37 },
    ],
    rows: sortBy(changes, ['kind']).map((change) =>
      buildRow(change, ipByDeviceId.get(change.deviceId)),
    ),
  });
}
