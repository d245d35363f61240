import type { SqlConnection } from './database';

export type ExportFormat = 'pdf' | 'csv' | 'backup';

export interface StoredFile {
  /** A file system path without a URI scheme or percent-encoding, which SQLite can open. */
  path: string;
  sizeBytes: number;
  modifiedAt: number;
}

export interface FileService {
  /** Returns the path of `fileName` in the export directory, after deleting a file of that name. */
  prepareExportPath(fileName: string): Promise<string>;
  listExports(): Promise<StoredFile[]>;
  /** Encodes `text` as UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  writePdf(path: string, html: string): Promise<void>;
  /** Opens the share sheet. Resolves when it closes, also when the user cancels. */
  shareFile(path: string, format: ExportFormat): Promise<void>;
  /** Opens the document picker. Returns a copy in the export directory, or null on cancel. */
  pickFile(): Promise<StoredFile | null>;
  /** Returns fewer than `byteCount` bytes if the file is shorter. */
  readLeadingBytes(path: string, byteCount: number): Promise<Uint8Array>;
  /** Opens a separate SQLite connection to `path` or `:memory:`, without pragmas or migrations. */
  openDatabaseFile(path: string): Promise<SqlConnection>;
  /** Does nothing if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}
