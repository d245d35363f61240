import pLimit from 'p-limit';

/** Serializes cleanup and restore, so that no batch of a cleanup deletes restored scans. */
export const withRetentionLock = pLimit(1);
