import { searchDevices } from '@/domain/search/searchDevices';
import { listInventory } from '@/services/scan/testing/queries';
import { buildHost } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';

import { mergeDevices } from './mergeDevices';
import { updateDevice } from './updateDevice';

const WIRED = buildHost({ ip: '192.0.2.50', macAddress: '00:1b:21:00:00:aa' });
const WIRELESS = buildHost({ ip: '192.0.2.51', macAddress: '00:1b:21:00:00:bb' });

it.each(['00-1B-21-00-00-AA', '00-1B-21-00-00-BB', 'laptop', 'tablet', 'invoice', 'warranty'])(
  'finds a merged device by %s, whichever record has it',
  async (query) => {
    const services = createTestServices();
    await recordScan(services, [WIRED, WIRELESS]);
    const [intoDeviceId, deviceId] = (await listInventory(services)).map(({ id }) => id);
    const primaryEdits = { customName: 'Laptop', note: 'Invoice' };
    await updateDevice(services, { deviceId: intoDeviceId, edits: primaryEdits });
    await updateDevice(services, { deviceId, edits: { customName: 'Tablet', note: 'Warranty' } });

    await mergeDevices(services, { deviceId, intoDeviceId });

    expect(searchDevices(await listInventory(services), query)).toHaveLength(1);
  },
);
