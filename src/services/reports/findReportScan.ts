import { requireScan, selectScanPage } from '@/db/scanRepository';
import type { ScanSummary } from '@/types/scanViews';
import type { Services } from '@/types/services';

/** Without `scanId`, returns the latest scan of any network, or null if there is none. */
export function findReportScan(
  { database }: Pick<Services, 'database'>,
  scanId: string | null,
): Promise<ScanSummary | null> {
  return database.withConnection(async (sql) => {
    if (scanId !== null) return requireScan(sql, scanId);
    const { items } = await selectScanPage(sql, { offset: 0 });
    return items[0] ?? null;
  });
}
