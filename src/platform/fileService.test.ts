import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';

import { fileService } from './fileService';

// jest-expo supplies expo-file-system's own in-memory native module.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function writeCacheFile(fileName: string, text: string): File {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file;
}

afterEach(async () => {
  for (const { path } of await fileService.listExports()) await fileService.deleteFile(path);
});

it('lists an export under a path without a scheme or percent-encoding', async () => {
  const path = await fileService.prepareExportPath('Café 100%.csv');

  await fileService.writeText(path, 'ip,name');

  expect(path).toMatch(/^\/.*\/exports\/Café 100%\.csv$/);
  expect(await fileService.listExports()).toMatchObject([{ path, sizeBytes: 7 }]);
});

it('deletes an earlier export of the same name', async () => {
  await fileService.writeText(await fileService.prepareExportPath('scan.csv'), 'ip,name');

  await fileService.prepareExportPath('scan.csv');

  expect(await fileService.listExports()).toEqual([]);
});

it('moves a printed PDF to the export directory', async () => {
  const printedFile = writeCacheFile('printed.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  const path = await fileService.prepareExportPath('scan.pdf');

  await fileService.writePdf(path, '<p>Report</p>');

  expect(await fileService.listExports()).toMatchObject([{ path }]);
  expect(printedFile.exists).toBe(false);
});

it('shares a file URI with its media type', async () => {
  await fileService.shareFile('/cache/my scan.csv', 'csv');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/my%20scan.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('moves a picked file to the export directory', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: writeCacheFile('copy', 'SQLite').uri }] });

  const file = await fileService.pickFile();

  expect(await fileService.listExports()).toEqual([{ ...file, sizeBytes: 6 }]);
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileService.pickFile()).toBeNull();
});

it('reads only the leading bytes', async () => {
  const path = await fileService.prepareExportPath('backup');
  await fileService.writeText(path, 'ABCDEF');

  expect([...(await fileService.readLeadingBytes(path, 2))]).toEqual([65, 66]);
});

it('opens a database by its name and directory', async () => {
  await fileService.openDatabaseFile('/cache/exports/picked-file');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('picked-file', {}, '/cache/exports');
});

it('opens an in-memory database', async () => {
  await fileService.openDatabaseFile(':memory:');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(':memory:', {}, expect.any(String));
});
