import type { FileService } from '@/types/files';

/** SCAFFOLD */
export const NodeFiles = class {} as new () => FileService;
