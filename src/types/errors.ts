import type { ApiErrorCode } from './api';

export type ErrorCode =
  'notFound' | 'accessLocked' | 'databaseNewer' | 'databaseUnreadable' | 'unexpected';

/** A failure that screens explain by `code`. `message` is technical and never displayed. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export type RequestFailure =
  | 'cancelled'
  | 'unreachable'
  | 'timeout'
  | 'rateLimited'
  | 'refused'
  | 'serverError'
  /** The response did not come from the API, as with a captive portal. */
  | 'foreignResponse';

/** A failed request to the API. `apiCode` is set when the API itself answered. */
export class RequestError extends Error {
  readonly failure: RequestFailure;
  readonly apiCode: ApiErrorCode | null;

  constructor(failure: RequestFailure, message: string, apiCode: ApiErrorCode | null = null) {
    super(message);
    this.name = 'RequestError';
    this.failure = failure;
    this.apiCode = apiCode;
  }
}
