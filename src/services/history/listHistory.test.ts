import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { recordToolResult } from '@dev/testing/recordToolResult';
import { GATEWAY } from '@dev/testing/testHosts';

import { listHistory } from './listHistory';

it('pages through scans and tool results, newest first', async () => {
  const services = createTestServices();
  const expectedIds = [];
  while (expectedIds.length < 40) {
    expectedIds.unshift(await recordScan(services, [GATEWAY]));
    expectedIds.unshift((await recordToolResult(services)).id);
  }

  const firstPage = await listHistory(services, { offset: 0 });
  const lastPage = await listHistory(services, { offset: firstPage.nextOffset });

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(lastPage.nextOffset).toBeNull();
});

it('names a Wi-Fi that was never scanned by its SSID', async () => {
  const services = createTestServices();
  await recordToolResult(services);

  const { items } = await listHistory(services, { offset: 0 });

  expect(items).toMatchObject([{ result: { networkId: null, networkName: 'Maple Street' } }]);
});

it.each(['{}', 'not JSON'])('omits a tool result whose payload is %s', async (payload) => {
  const services = createTestServices();
  const id = await recordScan(services, [GATEWAY]);
  await recordToolResult(services);
  await services.database.withConnection((sql) =>
    sql.runStatement('UPDATE tool_results SET payload = ?', [payload]),
  );

  expect((await listHistory(services, { offset: 0 })).items).toMatchObject([{ id }]);
});

it('runs as many statements for 10 scans as for 1', async () => {
  const services = createTestServices();
  const queryRows = await services.database.withConnection(async (sql) =>
    jest.spyOn(sql, 'queryRows'),
  );
  const statementCounts = [];

  while (statementCounts.length < 10) {
    await recordScan(services, [GATEWAY]);
    queryRows.mockClear();
    await listHistory(services, { offset: 0 });
    statementCounts.push(queryRows.mock.calls.length);
  }

  expect(statementCounts.at(-1)).toBe(statementCounts[0]);
});
