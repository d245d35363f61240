import { attemptAsync } from 'es-toolkit';

import { selectScan } from '@/db/scanRepository';
import { buildFileName } from '@/domain/reports/buildFileName';
import { type AccessServices, requireAccess } from '@/services/entitlement/access';
import type { FileService } from '@/types/files';
import type { ReportData, ReportFailureReason, ReportFormat, ReportOutcome } from '@/types/reports';
import type { Services } from '@/types/services';

import { buildCsvReport } from './buildCsvReport';
import { buildHtmlReport } from './buildHtmlReport';
import { loadReportData } from './loadReportData';

function writeReport(files: FileService, path: string, data: ReportData, format: ReportFormat) {
  return format === 'pdf'
    ? files.writePdf(path, buildHtmlReport(data))
    : files.writeText(path, buildCsvReport(data));
}

async function discardReport(
  files: FileService,
  path: string,
  reason: ReportFailureReason,
): Promise<ReportOutcome> {
  await files.deleteFile(path);
  return { kind: 'failed', reason };
}

/** Writes the report of `scanId` and opens the share sheet. A failure leaves no file. */
export async function exportReport(
  services: AccessServices & Pick<Services, 'database' | 'files'>,
  { scanId, format }: { scanId: string; format: ReportFormat },
): Promise<ReportOutcome> {
  const { database, files } = services;
  await requireAccess(services);
  const scan = await database.withConnection((sql) => selectScan(sql, scanId));
  if (scan === null) return { kind: 'failed', reason: 'scanDeleted' };
  const data = await loadReportData(services, scanId);

  const [, path] = await attemptAsync(() => files.prepareExportPath(buildFileName(scan, format)));
  if (path === null) return { kind: 'failed', reason: 'writeFailed' };

  const [writeError] = await attemptAsync(() => writeReport(files, path, data, format));
  if (writeError) return discardReport(files, path, 'writeFailed');

  // The receiving app can read the file after the sheet closes, so the daily cleanup deletes it.
  const [shareError] = await attemptAsync(() => files.shareFile(path, format));
  return shareError ? discardReport(files, path, 'shareFailed') : { kind: 'shared' };
}
