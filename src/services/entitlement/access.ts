import type { Services } from '@/types/services';

export type AccessServices = Pick<Services, 'clock' | 'entitlementStorage'>;

/** SCAFFOLD: true during the trial or with an active plan. */
export async function hasAccess(_services: AccessServices): Promise<boolean> {
  return true;
}

/** SCAFFOLD: rejects with `AppError('accessLocked')` unless `hasAccess`. */
export async function requireAccess(_services: AccessServices): Promise<void> {}
