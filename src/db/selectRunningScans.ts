import type { SqlExecutor } from '@/types/database';
import type { Scan } from '@/types/scan';

export function selectRunningScans(sql: SqlExecutor): Promise<Pick<Scan, 'id' | 'trigger'>[]> {
  return sql.queryRows(`SELECT id, trigger FROM scans WHERE status = 'running'`);
}
