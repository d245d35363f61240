import { mapValues, range } from 'es-toolkit';

import { createDatabase } from '@/db/createDatabase';
import { updateSettings } from '@/services/settings/settings';
import { buildHost } from '@dev/fakes/buildHost';
import { openNodeConnection } from '@dev/node/openNodeConnection';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, TV, VISITOR } from '@dev/testing/testHosts';

import { dumpTables } from './testing/queries';

/** Calls `onStatement` before each statement, which fails if the callback throws. */
function createInterceptedServices(onStatement: () => void) {
  const openConnection = async () =>
    mapValues(await openNodeConnection(':memory:'), (method) => async (...args) => {
      onStatement();
      return method(...args);
    });
  return { ...createTestServices(), database: createDatabase(openConnection) };
}

async function countSecondScanStatements(hosts): Promise<number> {
  const onStatement = jest.fn();
  const services = createInterceptedServices(onStatement);
  await recordScan(services, [GATEWAY, TV]);
  onStatement.mockClear();
  await recordScan(services, hosts);
  return onStatement.mock.calls.length;
}

it('runs as many statements for 90 hosts as for 2', async () => {
  const manyHosts = range(1, 91).map((octet) => buildHost({ ip: `192.0.2.${octet}` }));

  expect(await countSecondScanStatements(manyHosts)).toBe(
    await countSecondScanStatements([GATEWAY, VISITOR]),
  );
});

it('leaves the stored data unchanged when any one statement fails', async () => {
  let statementsBeforeFailure = Infinity;
  const services = createInterceptedServices(() => {
    statementsBeforeFailure -= 1;
    if (statementsBeforeFailure === -1) throw new Error('SQLITE_FULL');
  });
  await updateSettings(services, { newDeviceAlerts: false });
  await recordScan(services, [GATEWAY, TV]);
  const expected = await dumpTables(services);

  let failureCount = 0;
  for (; ; failureCount += 1) {
    statementsBeforeFailure = failureCount;
    const [result] = await Promise.allSettled([recordScan(services, [GATEWAY, VISITOR])]);
    if (result.status === 'fulfilled') break;
    expect(result.reason.message).toBe('SQLITE_FULL');
    expect(await dumpTables(services)).toEqual(expected);
  }

  expect(failureCount).toBeGreaterThan(10);
});
