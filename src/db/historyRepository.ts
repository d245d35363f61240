import type { SqlExecutor } from '@/types/database';
import type { Page } from '@/types/page';
import type { HistoryEntry } from '@/types/toolViews';

import { createPage, PAGE_QUERY_LIMIT } from './pagination';
import { requireScan } from './scanRepository';
import { selectToolResults } from './toolResultRepository';

/** Newest first. SQLite merges the two time indexes, so a page needs no sort. */
export async function selectHistoryPage(
  sql: SqlExecutor,
  offset: number,
): Promise<Page<HistoryEntry>> {
  const rows = await sql.queryRows<Pick<HistoryEntry, 'kind' | 'id' | 'time'>>(
    `SELECT 'scan' AS kind, id, started_at AS time, scan_key AS sequence FROM scans
     UNION ALL
     SELECT 'toolResult', id, measured_at, rowid FROM tool_results
     ORDER BY time DESC, sequence DESC LIMIT ${PAGE_QUERY_LIMIT} OFFSET ?`,
    [offset],
  );
  const { items, nextOffset } = createPage(rows, offset);
  const resultIds = items.filter(({ kind }) => kind === 'toolResult').map(({ id }) => id);
  const results = await selectToolResults(sql, resultIds);

  const entries: HistoryEntry[] = [];
  for (const { kind, id, time } of items) {
    const result = results.find((candidate) => candidate.id === id);
    if (kind === 'scan') entries.push({ kind, id, time, scan: await requireScan(sql, id) });
    else if (result) entries.push({ kind, id, time, result });
  }
  return { items: entries, nextOffset };
}
