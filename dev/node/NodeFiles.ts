import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HOUR_MS } from '@/config/time';
import type { SqlConnection } from '@/types/database';
import type { ExportFormat, FileService, StoredFile } from '@/types/files';

import { openNodeConnection } from './openNodeConnection';

const ROOT_DIRECTORY = join(tmpdir(), `netroster-exports-${process.getuid?.() ?? 0}`);

function describeFile(path: string): StoredFile {
  const { size, mtimeMs } = fs.statSync(path);
  return { path, sizeBytes: size, modifiedAt: mtimeMs };
}

/** Jest runs no exit handlers, so each call removes the directories of earlier runs. */
function createExportDirectory(): string {
  fs.mkdirSync(ROOT_DIRECTORY, { recursive: true });
  const directory = fs.mkdtempSync(join(ROOT_DIRECTORY, 'run-'));
  // Fake timers replace Date.now, so the file system supplies the current time.
  const cutoffTime = fs.statSync(directory).mtimeMs - HOUR_MS;
  for (const name of fs.readdirSync(ROOT_DIRECTORY)) {
    const path = join(ROOT_DIRECTORY, name);
    const status = fs.statSync(path, { throwIfNoEntry: false });
    if (status && status.mtimeMs < cutoffTime) fs.rmSync(path, { recursive: true, force: true });
  }
  return directory;
}

/** Real files in a temporary directory. All I/O is synchronous, so it works under fake timers. */
export class NodeFiles implements FileService {
  readonly sharedFiles: { path: string; format: ExportFormat }[] = [];
  /** The file that the user picks. Null cancels the picker. */
  pickedPath: string | null = null;
  private directory: string | null = null;

  async prepareExportPath(fileName: string): Promise<string> {
    this.directory ??= createExportDirectory();
    const path = join(this.directory, fileName);
    await this.deleteFile(path);
    return path;
  }

  async listExports(): Promise<StoredFile[]> {
    const { directory } = this;
    if (directory === null) return [];
    return fs.readdirSync(directory).map((name) => describeFile(join(directory, name)));
  }

  async writeText(path: string, text: string): Promise<void> {
    fs.writeFileSync(path, text);
  }

  /** Stores `html` unrendered. */
  async writePdf(path: string, html: string): Promise<void> {
    fs.writeFileSync(path, html);
  }

  async shareFile(path: string, format: ExportFormat): Promise<void> {
    fs.accessSync(path);
    this.sharedFiles.push({ path, format });
  }

  async pickFile(): Promise<StoredFile | null> {
    if (this.pickedPath === null) return null;
    const path = await this.prepareExportPath('picked-file');
    fs.copyFileSync(this.pickedPath, path);
    return describeFile(path);
  }

  async readLeadingBytes(path: string, byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteCount);
    const descriptor = fs.openSync(path, 'r');
    try {
      return bytes.slice(0, fs.readSync(descriptor, bytes));
    } finally {
      fs.closeSync(descriptor);
    }
  }

  openDatabaseFile(path: string): Promise<SqlConnection> {
    return openNodeConnection(path);
  }

  async deleteFile(path: string): Promise<void> {
    fs.rmSync(path, { force: true });
  }
}
