import { DAY_MS } from '@/config/time';
import { getObservation } from '@/services/devices/getObservation';
import { buildHost } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { NAMED_GATEWAY } from '@dev/testing/testHosts';

import { findDevice, listInventory } from './testing/queries';

const IPHONE = buildHost({ ip: '192.0.2.60', hostname: 'iPhone' });

describe('after one scan with the clock a year ahead', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    services.clock.advanceTime(365 * DAY_MS);
    await recordScan(services, [NAMED_GATEWAY]);
    services.clock.resetOffset();
    await recordScan(services, [NAMED_GATEWAY, IPHONE]);
    await recordScan(services, [NAMED_GATEWAY]);
  });

  it('does not confirm an iPhone on the address of one that left 3 days ago', async () => {
    services.clock.advanceTime(3 * DAY_MS);

    await recordScan(services, [NAMED_GATEWAY, IPHONE]);

    const [, original] = await listInventory(services);
    expect(original).not.toMatchObject({ inLastScan: true, identityUnconfirmed: false });
  });

  it('dates an observation as History dates its scan', async () => {
    const scanId = await recordScan(services, [NAMED_GATEWAY]);

    const deviceId = (await findDevice(services, 'gateway-1')).id;

    expect(await getObservation(services, { scanId, deviceId })).toMatchObject({
      observedAt: services.clock.getTime(),
    });
  });
});
