import type { ApiErrorCode } from '@/types/api';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  invalidPurchase: 403,
  invalidAttestation: 403,
  unknownAttestationKey: 403,
  notFound: 404,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  unavailable: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** `message` is logged and sent to the client, so it must not contain a token. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
