import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { writeBackup } from '@/services/storage/testing/fixtures';
import { createTestServices } from '@dev/testing/createTestServices';

import { shareBackup } from './shareBackup';

it('names the file by the local date and time', async () => {
  const path = await writeBackup(createTestServices());

  expect(basename(path)).toBe('netroster-backup-2027-01-08-0914.sqlite');
});

it('replaces a backup of the same minute', async () => {
  const services = createTestServices();
  await shareBackup(services);

  expect(await shareBackup(services)).toEqual({ kind: 'shared' });
});

it('neither reads nor stores the entitlement', async () => {
  const services = createTestServices();
  jest.spyOn(services.entitlementStorage, 'getItem');

  const path = await writeBackup(services);

  expect(services.entitlementStorage.getItem).not.toHaveBeenCalled();
  expect(readFileSync(path, 'latin1')).not.toMatch(/trial|purchase|entitlement/i);
});

it('leaves no file when sharing fails', async () => {
  const services = createTestServices();
  jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('No activity found'));

  await expect(shareBackup(services)).rejects.toThrow('No activity found');

  expect(await services.files.listExports()).toEqual([]);
});
