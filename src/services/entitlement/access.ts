import { evaluateEntitlement } from '@/domain/entitlement/evaluateEntitlement';
import type { Entitlement } from '@/types/entitlement';
import { AppError } from '@/types/errors';

import { loadRecord, type RecordServices } from './recordStorage';

export type AccessServices = RecordServices;

export async function getEntitlement(services: AccessServices): Promise<Entitlement> {
  return evaluateEntitlement(await loadRecord(services), services.clock.getTime());
}

/** True during the trial or with an active plan. Rejects if the record cannot be read. */
export async function hasAccess(services: AccessServices): Promise<boolean> {
  return (await getEntitlement(services)).hasAccess;
}

/** Rejects with `AppError('accessLocked')` unless `hasAccess`. */
export async function requireAccess(services: AccessServices): Promise<void> {
  if (await hasAccess(services)) return;
  throw new AppError('accessLocked', 'The trial has ended and no plan is active');
}
