import { Buffer } from 'buffer';

import { inRange } from 'es-toolkit';

import { createClues } from '@/scanner/clues';
import type { Clue } from '@/types/clue';

import { DEFAULT_HTTP_PORT, encodeRequest, parseHttpResponse } from './httpMessage';

export const SSDP_PORT = 1900;
export const SSDP_MULTICAST_IP = '239.255.255.250';

/** Also sent by unicast: UPnP 1.0 devices ignore a search without `MX` or with another `HOST`. */
export const SEARCH_REQUEST = encodeRequest([
  'M-SEARCH * HTTP/1.1',
  `HOST: ${SSDP_MULTICAST_IP}:${SSDP_PORT}`,
  'MAN: "ssdp:discover"',
  'MX: 1',
  'ST: upnp:rootdevice',
]);

/** The path is printable ASCII without spaces, so it cannot alter the request that contains it. */
const HTTP_URL = /^http:\/\/([\d.]+)(?::(\d{1,5}))?(\/[!-~]{0,512})?$/i;
const MAX_PORT = 65535;

/** Print servers use consecutive ports for their queues, and print any bytes received. */
const RAW_PRINTING_PORTS = [9100, 9101, 9102];

export interface DescriptionLocation {
  port: number;
  path: string;
}

interface SearchResponse {
  clues: Clue[];
  /** Null unless `LOCATION` is a plain HTTP URL on the sender's own address. */
  location: DescriptionLocation | null;
}

function parseLocation(url: string, senderIp: string): DescriptionLocation | null {
  const [, ip, portText, path = '/'] = HTTP_URL.exec(url) ?? [];
  const port = Number(portText ?? DEFAULT_HTTP_PORT);
  const isAllowedPort = inRange(port, 1, MAX_PORT + 1) && !RAW_PRINTING_PORTS.includes(port);
  return ip === senderIp && isAllowedPort ? { port, path } : null;
}

export function parseSearchResponse(payload: Uint8Array, senderIp: string): SearchResponse {
  // Some devices omit the line breaks that end the header section.
  const response = parseHttpResponse(Buffer.concat([Buffer.from(payload), Buffer.from('\n\n')]));
  if (!response) return { clues: [], location: null };

  const { headers } = response;
  const location = parseLocation(headers.get('location') ?? '', senderIp);
  // A relay forwards other devices' responses, so without its own location the sender gets no clue.
  if (!location) return { clues: [], location };

  const stableId = headers.get('usn')?.split('::')[0];
  return { clues: createClues('upnp', { software: headers.get('server'), stableId }), location };
}
