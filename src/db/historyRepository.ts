import { keyBy } from 'es-toolkit';

import type { SqlExecutor } from '@/types/database';
import type { Page } from '@/types/page';
import type { HistoryEntry } from '@/types/toolViews';

import { createPage, PAGE_QUERY_LIMIT } from './pagination';
import { selectScans } from './scanRepository';
import { selectToolResults } from './toolResultRepository';

/** Newest first. SQLite merges the two time indexes, so a page needs no sort. */
export async function selectHistoryPage(
  sql: SqlExecutor,
  offset: number,
): Promise<Page<HistoryEntry>> {
  const rows = await sql.queryRows<Pick<HistoryEntry, 'id' | 'time'>>(
    `SELECT id, started_at AS time, scan_key AS sequence FROM scans
     UNION ALL
     SELECT id, measured_at, rowid FROM tool_results
     ORDER BY time DESC, sequence DESC LIMIT ${PAGE_QUERY_LIMIT} OFFSET ?`,
    [offset],
  );
  const { items, nextOffset } = createPage(rows, offset);
  const ids = items.map(({ id }) => id);
  const scans = keyBy(await selectScans(sql, ids), ({ id }) => id);
  const results = keyBy(await selectToolResults(sql, ids), ({ id }) => id);

  const entries = items.flatMap(({ id, time }): HistoryEntry[] => {
    const [scan, result] = [scans[id], results[id]];
    if (scan) return [{ kind: 'scan', id, time, scan }];
    return result ? [{ kind: 'toolResult', id, time, result }] : [];
  });
  return { items: entries, nextOffset };
}
