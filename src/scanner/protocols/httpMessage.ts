import { Buffer } from 'buffer';

import { hasDecodingError } from '@/scanner/clues';

const STATUS_LINE = /^(HTTP|RTSP)\/\d(?:\.\d)? +(\d{3})\b/i;
const HEADER_TERMINATOR = /\r?\n\r?\n/;
const LATIN1_DECLARATION = /(charset|encoding)=["']?(iso-8859-15?|windows-1252)\b/i;
const NON_ASCII_SEQUENCE = /[\x80-\xff]+/g;
const MAX_ARGUMENT_COUNT = 4096;

export const DEFAULT_HTTP_PORT = 80;

/** A response in HTTP's message format, which RTSP and SSDP also use. */
export interface HttpResponse {
  protocol: string;
  statusCode: number;
  /** The first value of each header, by lowercase name. */
  headers: Map<string, string>;
  body: string;
  /** False while more bytes are due, and for a body that ends when the connection closes. */
  isComplete: boolean;
}

/** Latin-1 text has one character a byte, so string offsets equal the byte counts in headers. */
interface RawBody {
  latin1Text: string;
  isComplete: boolean;
}

export function encodeRequest(lines: string[]): Uint8Array {
  return Buffer.from(`${lines.join('\r\n')}\r\n\r\n`);
}

export function encodeGetRequest(ip: string, port: number, path: string): Uint8Array {
  return encodeRequest([
    `GET ${path} HTTP/1.1`,
    `Host: ${port === DEFAULT_HTTP_PORT ? ip : `${ip}:${port}`}`,
    'User-Agent: Netroster',
    'Accept: */*',
    // Without this header, a server may use any compression (RFC 9110, section 12.5.3).
    'Accept-Encoding: identity',
    'Connection: close',
  ]);
}

/** On a phone, `Buffer` converts byte by byte in JavaScript, and so does a spread argument. */
function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const charCodes = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    text += Reflect.apply(String.fromCharCode, null, charCodes);
  }
  return text;
}

/** Valid UTF-8 takes precedence, because servers declare Latin-1 by default. */
function decodeText(latin1Text: string, isLatin1Allowed: boolean): string {
  const text = latin1Text.replace(NON_ASCII_SEQUENCE, (sequence) =>
    Buffer.from(sequence, 'latin1').toString('utf8'),
  );
  return isLatin1Allowed && hasDecodingError(text) ? latin1Text : text;
}

function parseHeaders(lines: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (const line of lines) {
    const colonIndex = line.indexOf(':');
    const name = line.slice(0, colonIndex).trim().toLowerCase();
    if (colonIndex > 0 && !headers.has(name)) headers.set(name, line.slice(colonIndex + 1).trim());
  }
  return headers;
}

function decodeChunks(encodedText: string): RawBody {
  const sizeLinePattern = /(?:\r?\n)?([0-9a-f]{1,8})[^\n]*\n/iy;
  const chunks: string[] = [];
  for (;;) {
    const hexSize = sizeLinePattern.exec(encodedText)?.[1];
    const size = hexSize ? Number.parseInt(hexSize, 16) : null;
    if (!size) return { latin1Text: chunks.join(''), isComplete: size === 0 };

    const chunkOffset = sizeLinePattern.lastIndex;
    chunks.push(encodedText.slice(chunkOffset, chunkOffset + size));
    sizeLinePattern.lastIndex = chunkOffset + size;
  }
}

function extractBody(text: string, headers: Map<string, string>): RawBody {
  if (/chunked/i.test(headers.get('transfer-encoding') ?? '')) return decodeChunks(text);
  const contentLength = Number(headers.get('content-length') ?? Infinity);
  return { latin1Text: text, isComplete: text.length >= contentLength };
}

/** Returns null unless `received` starts with a status line and a complete header section. */
export function parseHttpResponse(received: Uint8Array): HttpResponse | null {
  const text = decodeLatin1(received);
  const [, protocol, statusCode] = STATUS_LINE.exec(text) ?? [];
  const terminator = HEADER_TERMINATOR.exec(text);
  if (!protocol || !terminator) return null;

  const headerSection = decodeText(text.slice(0, terminator.index), true);
  const headers = parseHeaders(headerSection.split('\n').slice(1));
  const rawBody = extractBody(text.slice(terminator.index + terminator[0].length), headers);
  return {
    protocol: protocol.toUpperCase(),
    statusCode: Number(statusCode),
    headers,
    body: decodeText(rawBody.latin1Text, LATIN1_DECLARATION.test(text)),
    isComplete: rawBody.isComplete,
  };
}
