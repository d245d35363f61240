import type { FileService } from '@/types/files';

/** SCAFFOLD */
export const BrowserFiles = class {} as new () => FileService;
