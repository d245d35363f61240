import { Buffer } from 'buffer';

import { type Answer, decode, encode } from 'dns-packet';
import { attempt } from 'es-toolkit';

const REVERSE_NAME = /^(\d+)\.(\d+)\.(\d+)\.(\d+)\.in-addr\.arpa$/i;

/** Replies are matched by sender and name, so every query can use one transaction ID. */
const TRANSACTION_ID = 1;

export interface DnsQuestion {
  type: 'A' | 'PTR' | 'SRV' | 'TXT';
  name: string;
}

interface DnsResponse {
  questionName: string | null;
  /** The answer and additional sections. */
  records: Answer[];
}

export function createReverseQuestion(ip: string): DnsQuestion {
  return { type: 'PTR', name: `${ip.split('.').reverse().join('.')}.in-addr.arpa` };
}

/** Returns the IPv4 address of an `in-addr.arpa` name, or null for any other name. */
export function parseReverseName(name: string): string | null {
  return REVERSE_NAME.exec(name)?.slice(1).reverse().join('.') ?? null;
}

/** One question a packet: with more, mDNS responders drop TXT records to fit the reply. */
export function encodeDnsQuery(question: DnsQuestion, flags = 0): Uint8Array {
  return encode({ type: 'query', id: TRANSACTION_ID, flags, questions: [question] });
}

/** Returns null if `payload` is malformed or is a query. */
export function decodeDnsResponse(payload: Uint8Array): DnsResponse | null {
  const [, packet] = attempt(() => decode(Buffer.from(payload)));
  if (packet?.type !== 'response') return null;

  const { questions = [], answers = [], additionals = [] } = packet;
  return { questionName: questions[0]?.name ?? null, records: [...answers, ...additionals] };
}
