import { MemoryStorage } from '@dev/fakes/MemoryStorage';

import { getSettings } from './settings';

it('returns the defaults when the stored JSON is truncated', async () => {
  const settingsStorage = new MemoryStorage();
  await settingsStorage.setItem('settings', '{"retentionDays":3');

  expect(await getSettings({ settingsStorage })).toMatchObject({ retentionDays: null });
});
