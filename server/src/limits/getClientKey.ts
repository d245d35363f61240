import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** ISPs commonly delegate a /56 to a household, which can use any address in it. */
const IPV6_PREFIX_LENGTH = 56;

/** Returns the rate limit key of a request. Clients without a valid address share one key. */
export function getClientKey({ ip }: Pick<Request, 'ip'>): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/${IPV6_PREFIX_LENGTH}`).toString();
}
