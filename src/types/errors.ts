export type ErrorCode = 'notFound' | 'databaseNewer' | 'databaseUnreadable' | 'unexpected';

/** A failure that screens explain by `code`. `message` is technical and never displayed. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
