import PQueue from 'p-queue';

import { MAX_TCP_CONNECTIONS } from '@/config/scan';
import type { NetworkTransports } from '@/types/sockets';
import type { WifiInfo } from '@/types/wifi';

import { ConditionWaiter } from './ConditionWaiter';
import { HostRegistry } from './HostRegistry';
import { TaskGroup } from './TaskGroup';

/** The state that the stages of one scan share. */
export interface ScanContext {
  transports: NetworkTransports;
  wifi: WifiInfo;
  signal: AbortSignal;
  registry: HostRegistry;
  waiter: ConditionWaiter;
  /** The pending port probes and clue requests of hosts that responded. */
  responderTasks: TaskGroup;
  /** Every TCP connection runs in this queue. */
  connectionQueue: PQueue;
}

export function createScanContext(
  transports: NetworkTransports,
  { wifi, signal }: Pick<ScanContext, 'wifi' | 'signal'>,
  addresses: string[],
): ScanContext {
  const registry = new HostRegistry(addresses);
  const waiter = new ConditionWaiter();
  registry.addChangeListener((ip) => waiter.checkConditions(ip));
  return {
    transports,
    wifi,
    signal,
    registry,
    waiter,
    responderTasks: new TaskGroup(),
    connectionQueue: new PQueue({ concurrency: MAX_TCP_CONNECTIONS }),
  };
}
