import { Buffer } from 'buffer';

import fc from 'fast-check';

import { buildEchoRequest, parseEchoReply } from './icmpEcho';

const FIELDS = { identifier: 0xabcd, sequence: 7 };
const DATA_HEX = `abcd${'00'.repeat(14)}`;
const REPLY_HEX = `0000a85dabcd0007${DATA_HEX}`;
const IP_HEADER_HEX = '4500002c000000004001f662c000020ac0000264';

function parseHex(hex: string) {
  return parseEchoReply(Buffer.from(hex, 'hex'));
}

it('builds an echo request with its checksum', () => {
  const request = buildEchoRequest(FIELDS);

  expect(Buffer.from(request).toString('hex')).toBe(`0800a05dabcd0007${DATA_HEX}`);
});

it.each([
  ['with an IP header', IP_HEADER_HEX + REPLY_HEX],
  ['with IP options', `46${IP_HEADER_HEX.slice(2)}01010100${REPLY_HEX}`],
  ['whose header identifier Linux replaced', `0000542a00010007${DATA_HEX}`],
])('parses a reply %s', (_description, hex) => {
  expect(parseHex(hex)).toEqual(FIELDS);
});

it.each([
  ['an empty packet', ''],
  ['a truncated reply', IP_HEADER_HEX + REPLY_HEX.slice(0, -2)],
  ['another message type', `03${REPLY_HEX.slice(2)}`],
])('returns null for %s', (_description, hex) => {
  expect(parseHex(hex)).toBeNull();
});

it('does not throw on arbitrary bytes', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 100, size: 'max' }), (packet) => {
    expect(() => parseEchoReply(packet)).not.toThrow();
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
