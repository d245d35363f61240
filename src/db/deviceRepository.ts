import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';

interface DeviceRow {
  id: string;
  networkId: string;
  primaryId: string;
  deleted: number;
  firstSeen: number;
  attributes: string;
}

type DeviceAttributes = Omit<Device, keyof DeviceRow | 'mergedIntoDeviceId'>;

const SELECT_DEVICES = `
  SELECT id, network_id AS networkId, primary_id AS primaryId, deleted, first_seen AS firstSeen,
    attributes
  FROM devices`;

function parseDevice(row: DeviceRow): Device {
  return {
    id: row.id,
    networkId: row.networkId,
    mergedIntoDeviceId: row.primaryId === row.id ? null : row.primaryId,
    deleted: Boolean(row.deleted),
    firstSeen: row.firstSeen,
    ...(JSON.parse(row.attributes) as DeviceAttributes),
  };
}

function serializeDevice(device: Device): DeviceRow {
  const { id, networkId, mergedIntoDeviceId, deleted, firstSeen, ...attributes } = device;
  return {
    id,
    networkId,
    primaryId: mergedIntoDeviceId ?? id,
    deleted: Number(deleted),
    firstSeen,
    attributes: JSON.stringify(attributes),
  };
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

export async function upsertDevices(sql: SqlExecutor, devices: Device[]): Promise<void> {
  // Without a WHERE clause, SQLite parses ON CONFLICT as the start of a join constraint.
  await sql.runStatement(
    `INSERT INTO devices (id, network_id, primary_id, deleted, first_seen, attributes)
     SELECT value ->> 'id', value ->> 'networkId', value ->> 'primaryId', value ->> 'deleted',
       value ->> 'firstSeen', value ->> 'attributes'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET
       primary_id = excluded.primary_id, deleted = excluded.deleted,
       first_seen = excluded.first_seen, attributes = excluded.attributes`,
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
