import { selectScanPage } from '@/db/scanRepository';
import type { Page } from '@/types/page';
import type { ScanSummary } from '@/types/scanViews';
import type { Services } from '@/types/services';

/** Newest first. Without `networkId`, it lists the scans of all networks. */
export function listScans(
  { database }: Pick<Services, 'database'>,
  query: { networkId?: string; offset: number },
): Promise<Page<ScanSummary>> {
  return database.withConnection((sql) => selectScanPage(sql, query));
}
