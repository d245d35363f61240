import type { Services } from '@/types/services';

/** Deletes the reports and backup copies modified before `cutoffTime`; by default, all of them. */
export async function deleteExports(
  { files }: Pick<Services, 'files'>,
  cutoffTime = Infinity,
): Promise<void> {
  for (const { path, modifiedAt } of await files.listExports()) {
    if (modifiedAt < cutoffTime) await files.deleteFile(path);
  }
}
