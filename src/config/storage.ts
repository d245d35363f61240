export const MAX_BACKUP_BYTES = 1_000_000_000;

/** Android's Auto Backup skips an app whose files exceed this size. */
export const ANDROID_BACKUP_QUOTA_BYTES = 25_000_000;
