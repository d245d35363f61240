import { RECURSION_DESIRED } from 'dns-packet';

import { createClues } from '@/scanner/clues';
import type { Clue } from '@/types/clue';

import { createReverseQuestion, decodeDnsResponse, encodeDnsQuery, parseReverseName } from './dns';

export const DNS_PORT = 53;

export function encodeReverseQuery(ip: string): Uint8Array {
  return encodeDnsQuery(createReverseQuestion(ip), RECURSION_DESIRED);
}

/** Routers generate names such as `PC-192-0-2-20`, which pass to the address's next holder. */
function isDerivedFromIp(name: string, ip: string): boolean {
  return `-${name.replace(/\D+/g, '-')}-`.includes(`-${ip.replace(/\./g, '-')}-`);
}

/** Returns the queried address and its hostname clues, or null if `payload` is malformed. */
export function parseReverseResponse(payload: Uint8Array): { ip: string; clues: Clue[] } | null {
  const response = decodeDnsResponse(payload);
  const ip = parseReverseName(response?.questionName ?? '');
  if (!response || !ip) return null;

  const hostname = response.records
    .flatMap((record) => (record.type === 'PTR' ? [record.data] : []))
    .filter((name) => !isDerivedFromIp(name, ip));
  return { ip, clues: createClues('reverseDns', { hostname }) };
}
