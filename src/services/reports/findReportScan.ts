import { requireScan, selectLatestScan } from '@/db/scanRepository';
import type { ScanSummary } from '@/types/scanViews';
import type { Services } from '@/types/services';

/** Without `scanId`, returns the latest scan of any network, or null if there is none. */
export function findReportScan(
  { database }: Pick<Services, 'database'>,
  scanId: string | null,
): Promise<ScanSummary | null> {
  return database.withConnection((sql) =>
    scanId === null ? selectLatestScan(sql) : requireScan(sql, scanId),
  );
}
