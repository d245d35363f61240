import type { FileService } from '@/types/files';

/** SCAFFOLD */
export const fileService = {} as FileService;
