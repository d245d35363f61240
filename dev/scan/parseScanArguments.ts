import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { getSubnetCidr } from '@/domain/network/ipAddress';

const USAGE = 'npm run -s scan -- --interface NAME --gateway IP --database FILE';

export interface ScanArguments {
  localIp: string;
  prefixLength: number;
  gatewayIp: string;
  databasePath: string;
}

/** No option has a default, so the command probes only a network that its caller named. */
export function parseScanArguments(
  args: string[],
  interfaces = networkInterfaces(),
): ScanArguments {
  const { values } = parseArgs({
    args,
    options: {
      interface: { type: 'string' },
      gateway: { type: 'string' },
      database: { type: 'string' },
    },
  });
  const interfaceName = requireOption('--interface', values.interface);
  const gatewayIp = requireOption('--gateway', values.gateway);
  const databasePath = requireOption('--database', values.database);

  const addresses = new Map(Object.entries(interfaces)).get(interfaceName);
  const address = addresses?.find(({ family }) => family === 'IPv4');
  if (!address?.cidr) {
    throw new Error(
      `--interface must name an active interface with an IPv4 address, received "${interfaceName}"`,
    );
  }
  const prefixLength = Number(address.cidr.split('/')[1]);
  const subnetCidr = getSubnetCidr({ ip: address.address, prefixLength });
  if (!isIPv4(gatewayIp) || getSubnetCidr({ ip: gatewayIp, prefixLength }) !== subnetCidr) {
    throw new Error(`--gateway must be an IPv4 address in ${subnetCidr}, received "${gatewayIp}"`);
  }
  return { localIp: address.address, prefixLength, gatewayIp, databasePath };
}

function requireOption(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is required. Usage: ${USAGE}`);
  return value;
}
