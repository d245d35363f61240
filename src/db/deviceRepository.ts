import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';
import type { DeviceCounts } from '@/types/scanViews';

import { requireFound } from './requireFound';

interface DeviceRow extends Pick<
  Device,
  'id' | 'networkId' | 'firstSeen' | 'lastSeen' | 'reviewStatus' | 'unconfirmedSince'
> {
  primaryId: string;
  deleted: number;
  isThisPhone: number;
  attributes: string;
}

export type DeviceAttributes = Omit<Device, keyof DeviceRow | 'mergedIntoDeviceId'>;

const SELECT_DEVICES = `
  SELECT id, network_id AS networkId, primary_id AS primaryId, deleted, first_seen AS firstSeen,
    last_seen AS lastSeen, review_status AS reviewStatus, unconfirmed_since AS unconfirmedSince,
    is_this_phone AS isThisPhone, attributes
  FROM devices`;

function parseDevice({ primaryId, attributes, ...columns }: DeviceRow): Device {
  return Object.assign(JSON.parse(attributes) as DeviceAttributes, {
    ...columns,
    mergedIntoDeviceId: primaryId === columns.id ? null : primaryId,
    deleted: Boolean(columns.deleted),
    isThisPhone: Boolean(columns.isThisPhone),
  });
}

/** Returns the values in the column order of `upsertDevices`. */
function serializeDevice(device: Device): unknown[] {
  const { id, networkId, mergedIntoDeviceId, deleted, firstSeen, lastSeen, ...fields } = device;
  const { reviewStatus, unconfirmedSince, isThisPhone, ...attributes } = fields;
  return [
    id,
    networkId,
    mergedIntoDeviceId ?? id,
    deleted,
    firstSeen,
    lastSeen,
    reviewStatus,
    unconfirmedSince,
    isThisPhone,
    attributes,
  ];
}

/** Returns the network's undeleted records, merged ones included. */
export async function selectNetworkDevices(sql: SqlExecutor, networkId: string): Promise<Device[]> {
  const rows = await sql.queryRows<DeviceRow>(
    `${SELECT_DEVICES} WHERE network_id = ? AND deleted = 0 ORDER BY device_key`,
    [networkId],
  );
  return rows.map(parseDevice);
}

/** Returns the distinct latest addresses of the network's undeleted records. */
export async function selectDeviceAddresses(
  sql: SqlExecutor,
  networkId: string,
): Promise<string[]> {
  const rows = await sql.queryRows<{ ip: string }>(
    "SELECT DISTINCT attributes ->> 'ip' AS ip FROM devices WHERE network_id = ? AND deleted = 0",
    [networkId],
  );
  return rows.map(({ ip }) => ip);
}

/** Returns the records of `deviceIds` and every record merged with them, deleted ones included. */
export async function selectLinkedDevices(
  sql: SqlExecutor,
  deviceIds: string[],
): Promise<Device[]> {
  const rows = await sql.queryRows<DeviceRow>(
    `${SELECT_DEVICES}
     WHERE primary_id IN (
       SELECT primary_id FROM devices WHERE id IN (SELECT value FROM json_each(?))
     )
     ORDER BY device_key`,
    [JSON.stringify(deviceIds)],
  );
  return rows.map(parseDevice);
}

/** Returns the records of the devices that left before `firstSeen` or arrived after `lastSeen`. */
export async function selectDevicesOutsideInterval(
  sql: SqlExecutor,
  { networkId, firstSeen, lastSeen }: Pick<Device, 'networkId' | 'firstSeen' | 'lastSeen'>,
): Promise<Device[]> {
  const rows = await sql.queryRows<DeviceRow>(
    `${SELECT_DEVICES}
     WHERE primary_id IN (
       SELECT primary_id FROM devices WHERE network_id = ? AND deleted = 0
       GROUP BY primary_id HAVING max(last_seen) < ? OR min(first_seen) > ?
     )
     ORDER BY device_key`,
    [networkId, firstSeen, lastSeen],
  );
  return rows.map(parseDevice);
}

/** `reviewCount` is the number of devices with `needsReview`, found without parsing any record. */
export async function selectDeviceCounts(
  sql: SqlExecutor,
  networkId: string,
): Promise<DeviceCounts> {
  const [counts] = await sql.queryRows<DeviceCounts>(
    `SELECT count(*) AS deviceCount, count(*) FILTER (WHERE needs_review) AS reviewCount
     FROM (
       SELECT NOT max(is_this_phone)
         AND (min(review_status = 'unreviewed') OR count(unconfirmed_since) > 0) AS needs_review
       FROM devices WHERE network_id = ? AND deleted = 0 GROUP BY primary_id
     )`,
    [networkId],
  );
  return requireFound(counts, `networkId ${networkId}`);
}

export async function upsertDevices(sql: SqlExecutor, devices: Device[]): Promise<void> {
  // Without a WHERE clause, SQLite parses ON CONFLICT as the start of a join constraint.
  await sql.runStatement(
    `INSERT INTO devices (id, network_id, primary_id, deleted, first_seen, last_seen,
       review_status, unconfirmed_since, is_this_phone, attributes)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value -> 9
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET
       primary_id = excluded.primary_id, deleted = excluded.deleted,
       last_seen = excluded.last_seen, review_status = excluded.review_status,
       unconfirmed_since = excluded.unconfirmed_since, attributes = excluded.attributes`,
    [JSON.stringify(devices.map(serializeDevice))],
  );
}

/** Removes the rows of deleted devices that no remaining scan refers to. */
export async function purgeDeletedDevices(sql: SqlExecutor): Promise<void> {
  await sql.runStatement(
    `DELETE FROM devices
     WHERE deleted = 1 AND primary_id NOT IN (
       SELECT primary_id FROM devices AS record
       WHERE deleted = 1 AND (
         EXISTS (SELECT 1 FROM observations WHERE device_key = record.device_key)
         OR EXISTS (SELECT 1 FROM change_events WHERE device_key = record.device_key)
       )
     )`,
  );
}
