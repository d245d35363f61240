import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import { openExpoConnection } from '@/platform/openExpoConnection';
import type { SqlConnection } from '@/types/database';
import type { ExportFormat, FileService, StoredFile } from '@/types/files';

import { downloadBlob, printHtml, selectFile } from './browserDialogs';

const PICKED_FILE_NAME = 'picked-file';

async function importDatabase(file: File, path: string): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
  const destDatabase = await openDatabaseAsync(path);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  }
}

/**
 * Keeps files in memory, under their names as paths. SQLite has its own virtual file system in a
 * browser, so a backup leaves it by serialization and enters it by deserialization.
 */
export class BrowserFiles implements FileService {
  private readonly files = new Map<string, File>();

  async prepareExportPath(fileName: string): Promise<string> {
    await this.deleteFile(fileName);
    return fileName;
  }

  async listExports(): Promise<StoredFile[]> {
    return [...this.files.keys()].map((path) => this.describeFile(path));
  }

  async writeText(path: string, text: string): Promise<void> {
    this.files.set(path, new File([text], path));
  }

  writePdf(path: string, html: string): Promise<void> {
    return this.writeText(path, html);
  }

  async shareFile(path: string, format: ExportFormat): Promise<void> {
    if (format === 'pdf') printHtml(await this.requireFile(path).text());
    else if (format === 'csv') downloadBlob(this.requireFile(path), path);
    else await this.downloadDatabase(path);
  }

  async pickFile(): Promise<StoredFile | null> {
    const file = await selectFile();
    if (!file) return null;
    const path = await this.prepareExportPath(PICKED_FILE_NAME);
    this.files.set(path, file);
    return this.describeFile(path);
  }

  async readLeadingBytes(path: string, byteCount: number): Promise<Uint8Array> {
    return new Uint8Array(await this.requireFile(path).slice(0, byteCount).arrayBuffer());
  }

  async openDatabaseFile(path: string): Promise<SqlConnection> {
    const file = this.files.get(path);
    if (file) await importDatabase(file, path);
    return openExpoConnection(path);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
    await deleteDatabaseAsync(path);
  }

  private async downloadDatabase(path: string): Promise<void> {
    const database = await openDatabaseAsync(path);
    const bytes = await database.serializeAsync();
    await database.closeAsync();
    // The virtual file system holds at most six files.
    await this.deleteFile(path);
    downloadBlob(new Blob([new Uint8Array(bytes)]), path);
  }

  private requireFile(path: string): File {
    const file = this.files.get(path);
    if (!file) throw new Error(`No file at path ${path}`);
    return file;
  }

  private describeFile(path: string): StoredFile {
    const { size, lastModified } = this.requireFile(path);
    return { path, sizeBytes: size, modifiedAt: lastModified };
  }
}
