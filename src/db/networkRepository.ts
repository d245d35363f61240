import type { SqlExecutor } from '@/types/database';
import type { Network } from '@/types/network';

import { requireFound } from './requireFound';

type NetworkColumns = Pick<Network, 'id' | 'ssid' | 'customName' | 'lastSeen'>;
type NetworkRow = NetworkColumns & { attributes: string };
export type NetworkAttributes = Omit<Network, keyof NetworkColumns>;
type SubnetAlias = Pick<Network, 'id' | 'subnetCidr' | 'gatewayIp'>;

/** Every table with a `network_id` column. */
const NETWORK_CHILD_TABLES = ['subnet_aliases', 'devices', 'scans', 'tool_results'];

const SELECT_NETWORKS = `
  SELECT id, ssid, custom_name AS customName, last_seen AS lastSeen, attributes FROM networks`;

function parseNetwork({ attributes, ...columns }: NetworkRow): Network {
  return { ...columns, ...(JSON.parse(attributes) as NetworkAttributes) };
}

/** Most recently seen first. */
export async function selectNetworks(sql: SqlExecutor): Promise<Network[]> {
  const rows = await sql.queryRows<NetworkRow>(`${SELECT_NETWORKS} ORDER BY last_seen DESC`);
  return rows.map(parseNetwork);
}

export async function requireNetwork(sql: SqlExecutor, networkId: string): Promise<Network> {
  const [row] = await sql.queryRows<NetworkRow>(`${SELECT_NETWORKS} WHERE id = ?`, [networkId]);
  return parseNetwork(requireFound(row, `networkId ${networkId}`));
}

export async function upsertNetwork(sql: SqlExecutor, network: Network): Promise<void> {
  const { id, ssid, customName, lastSeen, ...attributes } = network;
  await sql.runStatement(
    `INSERT INTO networks (id, ssid, custom_name, last_seen, attributes) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       ssid = excluded.ssid, custom_name = excluded.custom_name,
       last_seen = excluded.last_seen, attributes = excluded.attributes`,
    [id, ssid, customName, lastSeen, JSON.stringify(attributes)],
  );
}

export function selectSubnetAliases(sql: SqlExecutor): Promise<SubnetAlias[]> {
  return sql.queryRows(
    `SELECT DISTINCT network_id AS id, subnet_cidr AS subnetCidr, gateway_ip AS gatewayIp
     FROM subnet_aliases`,
  );
}

export async function insertSubnetAlias(sql: SqlExecutor, alias: SubnetAlias): Promise<void> {
  await sql.runStatement(
    'INSERT INTO subnet_aliases (network_id, subnet_cidr, gateway_ip) VALUES (?, ?, ?)',
    [alias.id, alias.subnetCidr, alias.gatewayIp],
  );
}

export async function moveNetworkRows(
  sql: SqlExecutor,
  sourceNetworkId: string,
  targetNetworkId: string,
): Promise<void> {
  for (const table of NETWORK_CHILD_TABLES) {
    await sql.runStatement(`UPDATE ${table} SET network_id = ? WHERE network_id = ?`, [
      targetNetworkId,
      sourceNetworkId,
    ]);
  }
}

export async function deleteNetworkRow(sql: SqlExecutor, networkId: string): Promise<void> {
  await sql.runStatement('DELETE FROM networks WHERE id = ?', [networkId]);
}
