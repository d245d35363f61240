import { suggestMerges } from './suggestMerges';
import { IP_A, IP_B, IP_C } from './testing/fixtures';
import { MemoryInventory } from './testing/MemoryInventory';

/** Records one scan for each host. */
function buildSuccessiveDevices(...hosts) {
  const inventory = new MemoryInventory();
  for (const host of hosts) inventory.recordScan(host);
  return inventory.devices;
}

describe('suggestMerges', () => {
  const phones = [IP_A, IP_B].map((ip) => ({ ip, hostname: 'iPhone' }));

  it('pairs an iPhone that left with one that appeared, in both directions', () => {
    const devices = buildSuccessiveDevices(...phones);
    const [earlier, later] = devices;

    expect(suggestMerges(later, devices)).toEqual([{ deviceId: earlier.id, reason: 'sameName' }]);
    expect(suggestMerges(earlier, devices)).toEqual([{ deviceId: later.id, reason: 'sameName' }]);
  });

  it('pairs successive holders of an address', () => {
    const [earlier, later] = buildSuccessiveDevices(
      { ip: IP_A, hostname: 'office-pc' },
      { ip: IP_A, hostname: 'studio-pc' },
    );

    expect(suggestMerges(later, [earlier])).toEqual([
      { deviceId: earlier.id, reason: 'sameAddress' },
    ]);
  });

  it('lists the closest in time first', () => {
    const [first, second, third] = buildSuccessiveDevices(...phones, {
      ip: IP_C,
      hostname: 'iPhone',
    });

    expect(suggestMerges(third, [first, second])).toMatchObject([
      { deviceId: second.id },
      { deviceId: first.id },
    ]);
  });

  it('does not pair devices that responded in one scan', () => {
    const [left, right] = new MemoryInventory().recordScan(...phones);

    expect(suggestMerges(left, [right])).toEqual([]);
  });

  it.each([
    [
      { ip: IP_A, model: 'DS220' },
      { ip: IP_A, model: 'DS920' },
    ],
    [{ ip: IP_A, responseMethod: 'self' }, { ip: IP_A }],
    [{ ip: IP_A }, { ip: IP_B }],
  ])('does not pair %j with %j', (earlierHost, laterHost) => {
    const [earlier, later] = buildSuccessiveDevices(earlierHost, laterHost);

    expect(suggestMerges(later, [earlier])).toEqual([]);
  });
});
