import { combineDevices } from './combineDevices';
import { GLOBAL_MAC, IP_A, IP_B, USER_FIELDS } from './testing/fixtures';
import { MemoryInventory } from './testing/MemoryInventory';

const WIRED = { ip: IP_A, hostname: 'study-laptop', macAddress: GLOBAL_MAC, openPorts: [22] };
const WIRELESS = { ip: IP_B, hostname: 'study-laptop', openPorts: [445] };

describe('combineDevices', () => {
  it('shows merged wired and Wi-Fi records that respond again as one device', () => {
    const inventory = new MemoryInventory();
    const [{ id }, wireless] = inventory.recordScan(WIRED, WIRELESS);
    inventory.updateDevice(wireless.id, { mergedIntoDeviceId: id });

    const [primary, merged] = inventory.recordScan(WIRED, WIRELESS);

    expect(inventory.devices).toMatchObject([{ id }, { mergedIntoDeviceId: id }]);
    expect(combineDevices(primary, [merged])).toMatchObject({
      id,
      ipHistory: [{ ip: IP_A }, { ip: IP_B }],
      unconfirmedSince: null,
    });
  });

  it('lists the open ports of every address', () => {
    const [primary, merged] = new MemoryInventory().recordScan(WIRED, WIRELESS);

    const { ports } = combineDevices(primary, [merged]);

    expect(ports.filter(({ state }) => state === 'open')).toMatchObject([
      { port: 22 },
      { port: 445 },
    ]);
  });

  it('lists a clue of both records once', () => {
    const [primary, merged] = new MemoryInventory().recordScan(WIRED, WIRELESS);

    const { clues } = combineDevices(primary, [merged]);

    expect(clues.filter(({ kind }) => kind === 'hostname')).toHaveLength(1);
  });

  it('takes presence from the latest record and what it lacks from earlier ones', () => {
    const inventory = new MemoryInventory();
    const [{ id, firstSeen }] = inventory.recordScan(WIRED);
    const [merged] = inventory.recordScan({ ip: IP_B });

    expect(combineDevices(inventory.getDevice(id), [merged])).toMatchObject({
      firstSeen,
      lastSeen: merged.lastSeen,
      ip: IP_B,
      inLastCompletedScan: true,
      macAddress: GLOBAL_MAC,
      lastKnownName: 'study-laptop',
      nameIsHistorical: true,
    });
  });

  it("prefers the primary's user fields and falls back to a merged record's", () => {
    const [primary, merged] = new MemoryInventory().recordScan(WIRED, WIRELESS);

    const device = combineDevices({ ...primary, note: 'Dock' }, [{ ...merged, ...USER_FIELDS }]);

    expect(device).toMatchObject({
      customName: USER_FIELDS.customName,
      note: 'Dock',
      reviewStatus: USER_FIELDS.reviewStatus,
    });
  });

  it('is unconfirmed if any record is', () => {
    const [primary, merged] = new MemoryInventory().recordScan(WIRED, WIRELESS);

    expect(combineDevices(primary, [{ ...merged, unconfirmedSince: 5 }]).unconfirmedSince).toBe(5);
  });
});
