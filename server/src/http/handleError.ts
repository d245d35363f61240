import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { ApiError } from './ApiError';
import { redactError } from './redactError';

/** Express and its body parser report a bad request with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === 413) return new ApiError('payloadTooLarge', 'The request body is too large');
  if (status) return new ApiError('invalidRequest', 'The request body is not valid JSON');
  return new ApiError('internalError', 'Internal server error', { cause: error });
}

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const { status, code, message, cause, retryAfterSeconds } = convertToApiError(error);
  request.log[status >= 500 ? 'error' : 'warn']({ code, cause: redactError(cause) }, message);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json({ code, message });
};
