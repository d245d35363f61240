import { randomUUID } from 'node:crypto';

import { createDatabase } from '@/db/createDatabase';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { FakeClock } from '@dev/fakes/FakeClock';
import { NodeFiles } from '@dev/node/NodeFiles';
import { openNodeConnection } from '@dev/node/openNodeConnection';

export const TEST_START_TIME = new Date(2027, 0, 8, 9, 14).getTime();

/** Creates `Services` with fakes, an in-memory database and a clock that only `advanceTime` moves. */
export function createTestServices(databasePath = ':memory:') {
  return {
    ...createFakeServices(new FakeClock(() => TEST_START_TIME)),
    files: new NodeFiles(),
    createId: randomUUID,
    database: createDatabase(() => openNodeConnection(databasePath)),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
