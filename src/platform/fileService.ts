import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import pLimit from 'p-limit';

import type { ExportFormat, FileService, StoredFile } from '@/types/files';

import { openExpoConnection } from './openExpoConnection';

const FILE_SCHEME = 'file://';
const PICKED_FILE_NAME = 'picked-file';

/** In points. Only iOS reads them; Android takes its margins from the HTML's `@page` rule. */
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

const SHARING_OPTIONS: Record<ExportFormat, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

// On Android, shareAsync rejects while an earlier call is pending.
const serializeShare = pLimit(1);

function getPath({ uri }: File): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

function getFile(path: string): File {
  return new File(FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/'));
}

function describeFile(file: File): StoredFile {
  return { path: getPath(file), sizeBytes: file.size, modifiedAt: file.lastModified ?? 0 };
}

/** System backups leave out the cache directory. */
function ensureExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

async function deleteFile(path: string): Promise<void> {
  const file = getFile(path);
  if (file.exists) file.delete();
}

async function prepareExportPath(fileName: string): Promise<string> {
  const path = getPath(new File(ensureExportDirectory(), fileName));
  await deleteFile(path);
  return path;
}

export const fileService: FileService = {
  prepareExportPath,
  deleteFile,

  async listExports() {
    const entries = ensureExportDirectory().list();
    return entries.filter((entry) => entry instanceof File).map(describeFile);
  },

  async writeText(path, text) {
    getFile(path).write(text);
  },

  async writePdf(path, html) {
    // Without `textZoom`, Android applies the system's font scale to the page.
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS, textZoom: 100 });
    await new File(uri).move(getFile(path));
  },

  shareFile(path, format) {
    return serializeShare(() => shareAsync(getFile(path).uri, SHARING_OPTIONS[format]));
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // In the export directory, cleanup finds a copy that a killed process left behind.
    const path = await prepareExportPath(PICKED_FILE_NAME);
    await new File(asset.uri).move(getFile(path));
    return describeFile(getFile(path));
  },

  async readLeadingBytes(path, byteCount) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  openDatabaseFile(path) {
    return openExpoConnection(Paths.basename(path), Paths.dirname(path));
  },
};
