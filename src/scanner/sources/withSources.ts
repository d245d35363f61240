import type { ScanContext } from '@/scanner/scanContext';
import { addAbortListener } from '@/utils/addAbortListener';

import type { EvidenceSource } from './EvidenceSource';
import { openMdnsSource } from './openMdnsSource';
import { openNetbiosSource } from './openNetbiosSource';
import { openPingSource } from './openPingSource';
import { openReverseDnsSource } from './openReverseDnsSource';
import { openSsdpSource } from './openSsdpSource';

type SourceFactory = (context: ScanContext) => Promise<EvidenceSource>;

export const UNICAST_SOURCES: SourceFactory[] = [
  openPingSource,
  openMdnsSource,
  openNetbiosSource,
  openSsdpSource,
  openReverseDnsSource,
];

/** Returns the fulfilled values and logs each rejection with `failureMessage`. */
async function collectFulfilled<Value>(
  promises: Promise<Value>[],
  failureMessage: string,
): Promise<Value[]> {
  const results = await Promise.allSettled(promises);
  return results.flatMap((result) => {
    if (result.status === 'fulfilled') return [result.value];
    console.warn(failureMessage, result.reason);
    return [];
  });
}

/** Opens the sources, runs `operation`, inspects every host that responds, and closes them. */
export async function withSources<Result>(
  context: ScanContext,
  factories: SourceFactory[],
  operation: (sources: EvidenceSource[]) => Promise<Result>,
): Promise<Result> {
  const { registry, responderTasks, signal, waiter } = context;
  const sources = await collectFulfilled(
    factories.map((openSource) => openSource(context)),
    'Evidence source failed to open; the scan continues without it',
  );
  registry.addResponderListener((ip) => {
    for (const source of sources) {
      if (source.inspectHost) responderTasks.addTask(source.inspectHost(ip));
    }
  });

  const closeWaiter = () => waiter.close();
  const removeAbortListener = addAbortListener(signal, closeWaiter);

  try {
    const result = await operation(sources);
    await responderTasks.waitUntilIdle();
    return result;
  } finally {
    removeAbortListener();
    closeWaiter();
    await collectFulfilled(
      sources.map((source) => source.close()),
      'Evidence source failed to close',
    );
    // A reply that arrives while the sockets close can still start TCP connections.
    await responderTasks.waitUntilIdle();
  }
}
