import { z } from 'zod';

const apiErrorSchema = z.object({
  response: z.object({ data: z.object({ error: z.object({ code: z.number() }) }) }),
});

/**
 * Returns the status in a Google API's error body. Returns undefined for an error from the network,
 * a proxy or the OAuth token endpoint, whose status says nothing about the client's token.
 */
export function getGoogleApiStatus(error: unknown): number | undefined {
  return apiErrorSchema.safeParse(error).data?.response.data.error.code;
}
