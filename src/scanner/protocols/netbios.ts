import { Buffer } from 'buffer';

import { range } from 'es-toolkit';

import { createClues } from '@/scanner/clues';
import type { Clue } from '@/types/clue';

export const NETBIOS_PORT = 137;

const HEADER_BYTES = 12;
const ENCODED_NAME_BYTES = 34;
const NAME_POINTER_BYTES = 2;
const NAME_POINTER_PREFIX = 0xc0;
/** Type, class, TTL and data length. */
const RECORD_FIELD_BYTES = 10;
const NODE_STATUS_TYPE = 0x21;
const NAME_ENTRY_BYTES = 18;
const NAME_TEXT_BYTES = 15;
const GROUP_NAME_FLAG = 0x8000;
const WORKSTATION_SUFFIX = 0x00;
const FILE_SERVER_SUFFIX = 0x20;
const MAC_ADDRESS_BYTES = 6;

/** A node status request for the wildcard name (RFC 1002, section 4.2.17). */
export const NODE_STATUS_REQUEST: Uint8Array = Buffer.concat([
  Buffer.from('000100000001000000000000', 'hex'), // Transaction ID 1, one question
  Buffer.from(`\x20CK${'A'.repeat(30)}\x00`), // "*" in first-level encoding
  Buffer.from([0, NODE_STATUS_TYPE, 0, 1]), // Type NBSTAT, class IN
]);

function readNameEntry(packet: Buffer, offset: number) {
  return {
    // The packet does not name its code page, so a name that is not valid UTF-8 gives no clue.
    name: packet.toString('utf8', offset, offset + NAME_TEXT_BYTES),
    suffix: packet.readUInt8(offset + NAME_TEXT_BYTES),
    isGroup: (packet.readUInt16BE(offset + NAME_TEXT_BYTES + 1) & GROUP_NAME_FLAG) !== 0,
  };
}

/** Parses a node status response (RFC 1002, section 4.2.18). A malformed one has no clues. */
export function parseNodeStatus(payload: Uint8Array): Clue[] {
  const packet = Buffer.from(payload);
  const hasNamePointer = packet[HEADER_BYTES] === NAME_POINTER_PREFIX;
  const typeOffset = HEADER_BYTES + (hasNamePointer ? NAME_POINTER_BYTES : ENCODED_NAME_BYTES);
  const countOffset = typeOffset + RECORD_FIELD_BYTES;
  const entryCount = packet[countOffset];
  if (entryCount === undefined || packet.readUInt16BE(typeOffset) !== NODE_STATUS_TYPE) return [];

  const tableOffset = countOffset + 1;
  const macOffset = tableOffset + entryCount * NAME_ENTRY_BYTES;
  if (macOffset > packet.length) return [];

  const entries = range(tableOffset, macOffset, NAME_ENTRY_BYTES).map((offset) =>
    readNameEntry(packet, offset),
  );
  const findUniqueName = (suffix: number) =>
    entries.find((entry) => !entry.isGroup && entry.suffix === suffix)?.name;

  return createClues('netbios', {
    // The workstation suffix is also used by service names such as IIS's `IS~HOSTNAME`.
    hostname: findUniqueName(FILE_SERVER_SUFFIX) ?? findUniqueName(WORKSTATION_SUFFIX),
    workgroup: entries.find((entry) => entry.isGroup && entry.suffix === WORKSTATION_SUFFIX)?.name,
    macAddress: packet.toString('hex', macOffset, macOffset + MAC_ADDRESS_BYTES),
  });
}
