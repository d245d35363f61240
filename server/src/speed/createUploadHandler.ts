import type { Request, RequestHandler } from 'express';

import { MAX_UPLOAD_BYTES } from '@/types/api';

import { ApiError } from '../http/ApiError';
import type { TransferLimiter } from '../limits/TransferLimiter';

function assertUploadSize(byteCount: number): void {
  if (byteCount > MAX_UPLOAD_BYTES) {
    throw new ApiError('payloadTooLarge', `The request body exceeds ${MAX_UPLOAD_BYTES} bytes`);
  }
}

/** Resolves when the body ends, is aborted or exceeds `MAX_UPLOAD_BYTES`. */
function countBodyBytes(request: Request): Promise<number> {
  return new Promise((resolve) => {
    let byteCount = 0;
    request.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > MAX_UPLOAD_BYTES) resolve(byteCount);
    });
    request.once('close', () => resolve(byteCount));
  });
}

export function createUploadHandler(transferLimiter: TransferLimiter): RequestHandler {
  return async (request, response) => {
    // A chunked body declares no length, so it reserves the maximum.
    const reservedBytes = Number(request.get('Content-Length') ?? MAX_UPLOAD_BYTES);
    assertUploadSize(reservedBytes);
    const releaseBytes = await transferLimiter.reserveBytes(request, reservedBytes);

    const receivedBytes = await countBodyBytes(request);
    assertUploadSize(receivedBytes);
    await releaseBytes(reservedBytes - receivedBytes);
    response.json({ receivedBytes });
  };
}
