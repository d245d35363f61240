import { once, randomInt } from 'es-toolkit';

import { pingResponseSchema, uploadResponseSchema } from '@/types/api';
import { RequestError } from '@/types/errors';
import type { SpeedApi } from '@/types/speedApi';

import type { ApiClient } from './createApiClient';

/** Twice DEFLATE's window, so repeating the block gives a compressor no match. */
const RANDOM_BLOCK_LENGTH = 65_536;

/** React Native holds a blob in native memory until its non-standard `close` is called. */
type ResponseBlob = Blob & { close?: () => void };

// Printable ASCII takes one byte a character in UTF-8.
const getRandomBlock = once(() =>
  Array.from({ length: RANDOM_BLOCK_LENGTH }, () =>
    String.fromCharCode(randomInt(0x20, 0x7f)),
  ).join(''),
);

/** A string, since React Native passes a binary body through base64. */
function buildUploadBody(byteCount: number): string {
  return getRandomBlock()
    .repeat(Math.ceil(byteCount / RANDOM_BLOCK_LENGTH))
    .slice(0, byteCount);
}

function verifyByteCount(actualCount: number | undefined, expectedCount: number): void {
  if (actualCount === expectedCount) return;
  const message = `Expected a transfer of ${expectedCount} bytes, counted ${actualCount}`;
  throw new RequestError('foreignResponse', message);
}

export function createSpeedApi(client: ApiClient): SpeedApi {
  return {
    serverName: new URL(client.baseUrl).host,

    async sendPing({ signal, timeoutMs }) {
      await client.requestJson(pingResponseSchema, {
        url: '/speed/ping',
        signal,
        timeout: timeoutMs,
      });
    },

    async downloadBytes(byteCount, { signal, timeoutMs }) {
      const response = await client.sendRequest({
        url: '/speed/down',
        params: { bytes: byteCount },
        responseType: 'blob',
        signal,
        timeout: timeoutMs,
      });
      const blob = response.data as ResponseBlob | null;
      const receivedCount = blob?.size;
      blob?.close?.();
      verifyByteCount(receivedCount, byteCount);
    },

    async uploadBytes(byteCount, { signal, timeoutMs }) {
      const { receivedBytes } = await client.requestJson(uploadResponseSchema, {
        method: 'POST',
        url: '/speed/up',
        headers: { 'Content-Type': 'application/octet-stream' },
        data: buildUploadBody(byteCount),
        signal,
        timeout: timeoutMs,
      });
      verifyByteCount(receivedBytes, byteCount);
    },
  };
}
