import type { SqlExecutor, SqlValue } from '@/types/database';
import { type ToolKind, toolMeasurementSchema, type ToolResult } from '@/types/toolResult';

const PAYLOAD_VERSION = 1;

type ToolResultRow = Omit<ToolResult, 'payload'> & { payload: string };

/** Omits a row with an unreadable payload, so that the rest of History still loads. */
async function queryToolResults(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<ToolResult[]> {
  const rows = await sql.queryRows<ToolResultRow>(
    `SELECT id, network_id AS networkId, kind, measured_at AS at,
       connection_type AS connectionType, payload,
       coalesce(
         (SELECT coalesce(custom_name, ssid) FROM networks WHERE id = tool_results.network_id),
         payload ->> 'networkName'
       ) AS networkName
     FROM tool_results WHERE json_valid(payload) AND ${clauses}`,
    parameters,
  );
  return rows.flatMap(({ kind, payload, ...fields }) => {
    const { data } = toolMeasurementSchema.safeParse({ kind, payload: JSON.parse(payload) });
    return data ? [{ ...fields, ...data }] : [];
  });
}

export function selectToolResults(sql: SqlExecutor, resultIds: string[]): Promise<ToolResult[]> {
  return queryToolResults(sql, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(resultIds),
  ]);
}

/** Newest first. */
export function selectRecentToolResults(
  sql: SqlExecutor,
  kind: ToolKind,
  limit: number,
): Promise<ToolResult[]> {
  return queryToolResults(sql, 'kind = ? ORDER BY measured_at DESC, rowid DESC LIMIT ?', [
    kind,
    limit,
  ]);
}

export async function insertToolResult(sql: SqlExecutor, result: ToolResult): Promise<void> {
  const { id, networkId, networkName, kind, at, connectionType } = result;
  const payload = JSON.stringify({ version: PAYLOAD_VERSION, networkName, ...result.payload });
  await sql.runStatement(
    `INSERT INTO tool_results (id, network_id, kind, measured_at, connection_type, payload)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, networkId, kind, at, connectionType, payload],
  );
}

export async function deleteToolResultRow(sql: SqlExecutor, resultId: string): Promise<void> {
  await sql.runStatement('DELETE FROM tool_results WHERE id = ?', [resultId]);
}
