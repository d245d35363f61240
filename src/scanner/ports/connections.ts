import { CONNECT_TIMEOUT_MS } from '@/config/scan';
import type { ScanContext } from '@/scanner/scanContext';
import type { TcpRequest, TcpResult } from '@/types/sockets';

/** A queued connection with a higher value starts first. */
export const CONNECTION_PRIORITY = { description: 2, responder: 1, silentAddress: 0 } as const;

const ABORTED_RESULT: TcpResult = { outcome: 'error', rttMs: null, received: new Uint8Array() };

type ConnectionTarget = Pick<TcpRequest, 'ip' | 'port' | 'read'>;

export function isTcpResponse({ outcome }: TcpResult): boolean {
  return outcome === 'accepted' || outcome === 'refused';
}

/** Call it only from a task of `connectionQueue`. */
export async function runConnection(
  { signal, transports }: ScanContext,
  target: ConnectionTarget,
): Promise<TcpResult> {
  if (signal.aborted) return ABORTED_RESULT;
  return transports.tcp.probePort({ ...target, connectTimeoutMs: CONNECT_TIMEOUT_MS, signal });
}

export function enqueueConnection(
  context: ScanContext,
  target: ConnectionTarget,
  priority: number,
): Promise<TcpResult> {
  return context.connectionQueue.add(() => runConnection(context, target), { priority });
}
