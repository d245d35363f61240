import { pickBy } from 'es-toolkit';
import type { z } from 'zod';

export type EnvironmentVariables = Record<string, string | undefined>;

/** Throws one error that names every missing or invalid variable. An empty variable is unset. */
export function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: EnvironmentVariables,
): Config {
  const result = schema.safeParse(pickBy(environment, Boolean), {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(['Invalid configuration', ...lines].join('\n  '));
}
