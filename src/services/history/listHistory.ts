import { selectHistoryPage } from '@/db/historyRepository';
import type { Page } from '@/types/page';
import type { Services } from '@/types/services';
import type { HistoryEntry } from '@/types/toolViews';

/** Lists scans and tool results together, newest first. */
export function listHistory(
  { database }: Pick<Services, 'database'>,
  { offset }: { offset: number },
): Promise<Page<HistoryEntry>> {
  return database.withConnection((sql) => selectHistoryPage(sql, offset));
}
