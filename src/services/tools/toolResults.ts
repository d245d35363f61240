import { requireFound } from '@/db/requireFound';
import {
  deleteToolResultRow,
  insertToolResult,
  selectRecentToolResults,
  selectToolResults,
} from '@/db/toolResultRepository';
import { findMatchingNetwork } from '@/services/networks/findMatchingNetwork';
import type { Services } from '@/types/services';
import type { ToolKind, ToolMeasurement, ToolResult } from '@/types/toolResult';

import type { Connection } from './connection';

const RECENT_RESULT_COUNT = 6;

export function saveToolResult(
  { clock, createId, database }: Pick<Services, 'clock' | 'createId' | 'database'>,
  measurement: ToolMeasurement,
  { connectionType, wifiInfo }: Connection,
): Promise<ToolResult> {
  return database.withTransaction(async (sql) => {
    const match = wifiInfo && (await findMatchingNetwork(sql, wifiInfo, []));
    const result = {
      ...measurement,
      id: createId(),
      networkId: match?.network.id ?? null,
      networkName: match?.network.customName ?? wifiInfo?.ssid ?? null,
      at: clock.getTime(),
      connectionType,
    };
    await insertToolResult(sql, result);
    return result;
  });
}

export async function getToolResult(
  { database }: Pick<Services, 'database'>,
  resultId: string,
): Promise<ToolResult> {
  const [result] = await database.withConnection((sql) => selectToolResults(sql, [resultId]));
  return requireFound(result, `resultId ${resultId}`);
}

/** Newest first. */
export function listRecentToolResults(
  { database }: Pick<Services, 'database'>,
  kind: ToolKind,
): Promise<ToolResult[]> {
  return database.withConnection((sql) => selectRecentToolResults(sql, kind, RECENT_RESULT_COUNT));
}

export function deleteToolResult(
  { database }: Pick<Services, 'database'>,
  resultId: string,
): Promise<void> {
  return database.withConnection((sql) => deleteToolResultRow(sql, resultId));
}
