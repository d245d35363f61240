/** Converts a dotted IPv4 address to its unsigned 32-bit value. */
export function convertIpToNumber(ip: string): number {
  return ip.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

export function convertNumberToIp(value: number): string {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff).join('.');
}

export function compareIps(left: string, right: string): number {
  return convertIpToNumber(left) - convertIpToNumber(right);
}

/** Returns the subnet of an interface address, such as `192.0.2.0/24`. */
export function getSubnetCidr({ ip, prefixLength }: { ip: string; prefixLength: number }): string {
  const address = convertIpToNumber(ip);
  const hostPart = address % 2 ** (32 - prefixLength);
  return `${convertNumberToIp(address - hostPart)}/${prefixLength}`;
}
