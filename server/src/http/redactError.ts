import { z } from 'zod';

const codeSchema = z.union([z.number(), z.string()]).optional().catch(undefined);

const errorCodesSchema = z.object({
  code: codeSchema,
  status: codeSchema,
  httpStatusCode: codeSchema,
  apiError: codeSchema,
});

/**
 * Reduces a library's error to its type, codes and stack frames. The message and the other
 * properties can contain the request body, a URL with a purchase token, or credentials.
 */
export function redactError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    ...errorCodesSchema.parse(error),
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}
