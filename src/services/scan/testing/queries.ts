import { listDevices } from '@/services/devices/listDevices';
import { listNetworks } from '@/services/networks/listNetworks';

import { getScanResult } from '../getScanResult';

export async function getLatestNetwork(services) {
  const [network] = await listNetworks(services);
  return network;
}

/** Returns the devices of the latest network, without this phone. */
export async function listInventory(services) {
  const network = await getLatestNetwork(services);
  const devices = await listDevices(services, network.id);
  return devices.filter((device) => !device.isThisPhone);
}

export async function findDevice(services, name: string) {
  const devices = await listInventory(services);
  return devices.find((device) => device.lastKnownName === name);
}

/** Returns the stored events of a scan, each as `kind name`. */
export async function listChanges(services, scanId: string) {
  const { changes } = await getScanResult(services, scanId);
  return changes.map(({ kind, device }) => `${kind} ${device.lastKnownName}`);
}

/** Returns the rows of every table, by table name. */
export function dumpTables(services) {
  return services.database.withConnection(async (sql) => {
    const tables = await sql.queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const rowsByTable = {};
    for (const { name } of tables) rowsByTable[name] = await sql.queryRows(`SELECT * FROM ${name}`);
    return rowsByTable;
  });
}
