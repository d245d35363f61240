import { attempt } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';

import { TRIAL_MS } from '@/config/plan';
import { advanceRecord, createRecord } from '@/domain/entitlement/record';
import {
  ENTITLEMENT_RECORD_VERSION,
  type EntitlementRecord,
  entitlementRecordSchema,
} from '@/types/entitlement';
import { AppError } from '@/types/errors';
import type { Services } from '@/types/services';

export type RecordServices = Pick<Services, 'clock' | 'entitlementStorage'>;

export const ENTITLEMENT_KEY = 'entitlement';

const newerRecordSchema = z.object({ version: z.number().gt(ENTITLEMENT_RECORD_VERSION) });

// Each operation reads and then writes, so overlapping operations could lose a purchase.
const serializeOperation = pLimit(1);

function parseRecord(json: string, now: number): EntitlementRecord {
  const [, value] = attempt<unknown, SyntaxError>(() => JSON.parse(json));
  const newerVersion = newerRecordSchema.safeParse(value).data?.version;
  if (newerVersion) {
    throw new AppError(
      'databaseNewer',
      `Entitlement record version ${newerVersion} exceeds ${ENTITLEMENT_RECORD_VERSION}`,
    );
  }
  // The keychain outlasts a reinstall, so rejecting a malformed record would block purchases
  // permanently. It counts as an ended trial, and the store supplies the purchases again.
  return entitlementRecordSchema.safeParse(value).data ?? createRecord(now - TRIAL_MS);
}

function writeRecord({ entitlementStorage }: RecordServices, record: EntitlementRecord) {
  return entitlementStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(record));
}

async function readOrCreateRecord(services: RecordServices): Promise<EntitlementRecord> {
  const json = await services.entitlementStorage.getItem(ENTITLEMENT_KEY);
  const now = services.clock.getTime();
  if (json !== null) return advanceRecord(parseRecord(json, now), now);

  const record = createRecord(now);
  await writeRecord(services, record);
  return record;
}

/**
 * Returns the record and stores the current clock reading in it. The first call starts the trial.
 * Rejects, and writes nothing, after a read error or for a record of a newer version.
 */
export function loadRecord(services: RecordServices): Promise<EntitlementRecord> {
  return serializeOperation(async () => {
    const record = await readOrCreateRecord(services);
    // A failed write loses only one clock reading, which is no reason to deny access.
    await writeRecord(services, record).catch(() => {});
    return record;
  });
}

export function updateRecord(
  services: RecordServices,
  transformRecord: (record: EntitlementRecord) => EntitlementRecord,
): Promise<EntitlementRecord> {
  return serializeOperation(async () => {
    const record = transformRecord(await readOrCreateRecord(services));
    await writeRecord(services, record);
    return record;
  });
}
