import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

import type { RequestHandler } from 'express';
import { z } from 'zod';

import { MAX_DOWNLOAD_BYTES } from '@/types/api';

import { parseInput } from '../http/parseInput';
import type { TransferLimiter } from '../limits/TransferLimiter';

const CHUNK_BYTES = 256 * 1024;
const RANGE_MESSAGE = `must be an integer between 1 and ${MAX_DOWNLOAD_BYTES}`;

const querySchema = z.object({
  bytes: z
    .string(RANGE_MESSAGE)
    .regex(/^[1-9]\d*$/, RANGE_MESSAGE)
    .transform(Number)
    .refine((byteCount) => byteCount <= MAX_DOWNLOAD_BYTES, RANGE_MESSAGE),
});

export function createDownloadHandler(transferLimiter: TransferLimiter): RequestHandler {
  // All downloads share this buffer. A short block, repeated, would be compressible.
  const payload = randomBytes(MAX_DOWNLOAD_BYTES);

  return async (request, response) => {
    const { bytes: byteCount } = parseInput(querySchema, request.query);
    const headers = { 'Content-Type': 'application/octet-stream', 'Content-Length': byteCount };
    // Express routes HEAD here, and its response transfers none of the bytes.
    if (request.method === 'HEAD') {
      response.set(headers).end();
      return;
    }

    const releaseBytes = await transferLimiter.reserveBytes(request, byteCount);
    let sentBytes = 0;

    function* generateChunks() {
      while (sentBytes < byteCount) {
        const chunk = payload.subarray(sentBytes, Math.min(sentBytes + CHUNK_BYTES, byteCount));
        sentBytes += chunk.length;
        yield chunk;
      }
    }

    try {
      // A pipelined response that is still queued gets no event when its connection closes.
      await Promise.race([pipeline(generateChunks, response.set(headers)), once(request, 'close')]);
    } catch {
      // Only the connection can fail, and the app aborts its downloads at the end of a test.
      request.log.debug({ sentBytes }, 'The client aborted the download');
    }
    await releaseBytes(byteCount - sentBytes);
  };
}
