const ECHO_REPLY_TYPE = 0;
const ECHO_REQUEST_TYPE = 8;
const IPV4_VERSION = 4;

// RFC 792: type, code, checksum, identifier and sequence number, then the data.
const CHECKSUM_OFFSET = 2;
const IDENTIFIER_OFFSET = 4;
const SEQUENCE_OFFSET = 6;
const DATA_OFFSET = 8;
const MESSAGE_BYTES = 24;

/** Both fields are unsigned 16-bit integers. */
export interface EchoFields {
  identifier: number;
  sequence: number;
}

/** The Internet checksum of RFC 1071, for a `message` of even length. */
function calculateChecksum(message: DataView): number {
  let sum = 0;
  for (let offset = 0; offset < message.byteLength; offset += 2) {
    sum += message.getUint16(offset);
    sum = (sum & 0xffff) + (sum >>> 16);
  }
  return ~sum & 0xffff;
}

export function buildEchoRequest({ identifier, sequence }: EchoFields): Uint8Array {
  const message = new DataView(new ArrayBuffer(MESSAGE_BYTES));
  message.setUint8(0, ECHO_REQUEST_TYPE);
  message.setUint16(IDENTIFIER_OFFSET, identifier);
  message.setUint16(SEQUENCE_OFFSET, sequence);
  // Linux overwrites the identifier in the header, so the data repeats it.
  message.setUint16(DATA_OFFSET, identifier);
  message.setUint16(CHECKSUM_OFFSET, calculateChecksum(message));
  return new Uint8Array(message.buffer);
}

/** iOS delivers a reply with its IP header, and Android without it. */
function getIpHeaderLength(packet: Uint8Array): number {
  const firstByte = packet[0] ?? 0;
  return firstByte >> 4 === IPV4_VERSION ? (firstByte & 0x0f) * 4 : 0;
}

/** Returns null if `packet` is truncated or is another ICMP message. */
export function parseEchoReply(packet: Uint8Array): EchoFields | null {
  const headerLength = getIpHeaderLength(packet);
  if (packet.length < headerLength + MESSAGE_BYTES) return null;

  const message = new DataView(packet.buffer, packet.byteOffset + headerLength, MESSAGE_BYTES);
  if (message.getUint8(0) !== ECHO_REPLY_TYPE) return null;
  return {
    identifier: message.getUint16(DATA_OFFSET),
    sequence: message.getUint16(SEQUENCE_OFFSET),
  };
}
