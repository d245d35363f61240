import { z } from 'zod';

import { backgroundRunSchema, INTERVAL_HOUR_COUNTS } from './monitoring';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

export type ThemeMode = (typeof THEME_MODES)[number];

export const RETENTION_DAY_COUNTS = [30, 90, 365] as const;

/** A missing or invalid field takes its default and leaves the other fields intact. */
export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean().catch(false),
  themeMode: z.enum(THEME_MODES).catch('system'),
  newDeviceAlerts: z.boolean().catch(true),
  monitoringEnabled: z.boolean().catch(false),
  intervalHours: z.literal(INTERVAL_HOUR_COUNTS).catch(6),
  lastBackgroundRun: backgroundRunSchema.nullable().catch(null),
  /** Null keeps scans forever. */
  retentionDays: z.literal(RETENTION_DAY_COUNTS).nullable().catch(null),
  lastCleanupAt: z.number().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
