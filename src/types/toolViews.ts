import type { RequestFailure } from './errors';
import type { ScanSummary } from './scanViews';
import type { ChannelSurvey, SpeedPayload, ToolResult } from './toolResult';

export type TestKind = 'speed' | 'stability';

export type TransferDirection = 'download' | 'upload';

/** A figure is absent until it has been measured. */
export interface SpeedProgress extends Partial<SpeedPayload> {
  phase: 'latency' | TransferDirection;
  /** Of the whole test, from 0 to 1. */
  fraction: number;
}

export type TestFailure =
  | Exclude<RequestFailure, 'cancelled'>
  | 'offline'
  | 'busy'
  | 'connectionChanged'
  | 'backgrounded'
  | 'unexpected';

export type TestOutcome =
  | { kind: 'saved'; result: ToolResult }
  | { kind: 'cancelled' }
  | { kind: 'failed'; reason: TestFailure };

export type ChannelOutcome =
  | { kind: 'available'; survey: ChannelSurvey }
  | { kind: 'unsupported' | 'locationRequired' | 'empty' };

export type HistoryEntry = { id: string; time: number } & (
  { kind: 'scan'; scan: ScanSummary } | { kind: 'toolResult'; result: ToolResult }
);
