// The HTTP API's contract. The server imports this file too, so it depends only on zod.
import { z } from 'zod';

export const MAX_DOWNLOAD_BYTES = 25_000_000;
export const MAX_UPLOAD_BYTES = 10_000_000;

/** A captive portal also answers 200, so each speed route's response can be recognized. */
export const pingResponseSchema = z.object({ service: z.literal('netroster') });

export const uploadResponseSchema = z.object({ receivedBytes: z.int() });

export const PAID_PLANS = ['monthly', 'yearly', 'lifetime'] as const;

export type PaidPlan = (typeof PAID_PLANS)[number];

/** The same in App Store Connect and in the Play Console. */
export const PRODUCT_IDS = {
  monthly: 'app.netroster.monthly',
  yearly: 'app.netroster.yearly',
  lifetime: 'app.netroster.lifetime',
} as const satisfies Record<PaidPlan, string>;

export type ProductId = (typeof PRODUCT_IDS)[PaidPlan];

const tokenSchema = z.string().min(1).max(20_000);
const appAttestFields = {
  keyId: z.base64().min(1).max(100),
  challenge: z.base64url().min(1).max(100),
};

export const attestationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('playIntegrity'), token: tokenSchema }),
  z.object({ kind: z.literal('appAttestKey'), ...appAttestFields, token: tokenSchema }),
  z.object({ kind: z.literal('appAttestAssertion'), ...appAttestFields, token: tokenSchema }),
]);

export type Attestation = z.infer<typeof attestationSchema>;

/** Response of `POST /attestation/challenge`. */
export const challengeResponseSchema = z.object({ challenge: z.string() });

export const verifyRequestSchema = z.object({
  purchaseToken: tokenSchema,
  productId: z.enum(PRODUCT_IDS),
  attestation: attestationSchema,
});

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export type Purchase = Pick<VerifyRequest, 'productId' | 'purchaseToken'>;

export const verifyResponseSchema = z.object({
  plan: z.enum(PAID_PLANS),
  status: z.enum(['active', 'expired']),
  /** Null for a lifetime plan, and where the store no longer reports a date. */
  expiresAt: z.iso.datetime().nullable(),
});

export type VerifyResponse = z.infer<typeof verifyResponseSchema>;

export const API_ERROR_CODES = [
  'invalidRequest',
  'invalidPurchase',
  'invalidAttestation',
  /** The server has no App Attest key with the request's `keyId`. The app attests a new key. */
  'unknownAttestationKey',
  'notFound',
  'payloadTooLarge',
  'rateLimited',
  'unavailable',
  'internalError',
] as const;

export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

/** Body of every response with a status of 400 or more. */
export const errorResponseSchema = z.object({ code: z.enum(API_ERROR_CODES), message: z.string() });

/**
 * The text that an attestation signs. App Attest hashes it itself. Play Integrity has no
 * `challenge`, and takes the text's SHA-256 in lowercase hex as its `requestHash`.
 */
export function buildAttestedText({ productId, purchaseToken }: Purchase, challenge = ''): string {
  return JSON.stringify([productId, purchaseToken, challenge]);
}
