import type { AccessServices } from '@/services/entitlement/access';
import { getActiveScan } from '@/services/scan/activeScan';
import { RequestError } from '@/types/errors';
import type { Services } from '@/types/services';
import type { SpeedApi } from '@/types/speedApi';
import type { ToolMeasurement } from '@/types/toolResult';
import type { TestOutcome } from '@/types/toolViews';

import { type Connection, getInternetConnection } from './connection';
import { TestGuard } from './TestGuard';
import { saveToolResult } from './toolResults';

export type InternetTestServices = AccessServices &
  Pick<Services, 'clock' | 'createId' | 'database' | 'lifecycle' | 'speedApi' | 'system' | 'wifi'>;

interface InternetTest {
  isMobileDataAllowed: boolean;
  takeMeasurement(signal: AbortSignal, connection: Connection): Promise<ToolMeasurement>;
}

const activeTests = new WeakMap<SpeedApi, AbortController>();

function convertRequestError(error: unknown): TestOutcome {
  if (!(error instanceof RequestError)) throw error;
  return error.failure === 'cancelled'
    ? { kind: 'cancelled' }
    : { kind: 'failed', reason: error.failure };
}

async function runGuardedTest(
  services: InternetTestServices,
  test: InternetTest,
  cancelSignal: AbortSignal,
): Promise<TestOutcome> {
  const connection = await getInternetConnection(services);
  if (connection.connectionType === 'none') return { kind: 'failed', reason: 'offline' };
  if (connection.connectionType === 'cellular' && !test.isMobileDataAllowed) {
    return { kind: 'failed', reason: 'connectionChanged' };
  }

  const guard = new TestGuard(services, connection);
  const removeListeners = guard.addListeners(cancelSignal);
  const releaseDisplay = services.system.keepDisplayAwake();
  try {
    // The system's change event can arrive after the last response or the first failure.
    const measurement = await test
      .takeMeasurement(guard.signal, connection)
      .finally(() => guard.verifyConnection());
    if (guard.interruption) return guard.interruption;
    return { kind: 'saved', result: await saveToolResult(services, measurement, connection) };
  } catch (error) {
    return guard.interruption ?? convertRequestError(error);
  } finally {
    removeListeners();
    releaseDisplay();
  }
}

/** A scan's traffic would distort a test's figures, so the two do not overlap. */
export function isScanOrTestActive(services: Pick<Services, 'database' | 'speedApi'>): boolean {
  return activeTests.has(services.speedApi) || getActiveScan(services) !== undefined;
}

/** Saves a result only if the whole test ran in the foreground, on one connection, by itself. */
export async function runInternetTest(
  services: InternetTestServices,
  test: InternetTest,
): Promise<TestOutcome> {
  if (isScanOrTestActive(services)) {
    return { kind: 'failed', reason: 'busy' };
  }
  const abortController = new AbortController();
  activeTests.set(services.speedApi, abortController);
  try {
    return await runGuardedTest(services, test, abortController.signal);
  } finally {
    activeTests.delete(services.speedApi);
  }
}

export function cancelActiveTest({ speedApi }: Pick<Services, 'speedApi'>): void {
  activeTests.get(speedApi)?.abort();
}
