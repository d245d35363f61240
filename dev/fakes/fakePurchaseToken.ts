// `FakeBilling` issues these tokens, and the dev server's fake store reads them.
import { z } from 'zod';

import { PAID_PLANS } from '@/types/api';

export const FAKE_ATTESTATION_TOKEN = 'fake-attestation';

const TOKEN_PREFIX = 'fake-purchase:';

const fakePurchaseSchema = z.object({ plan: z.enum(PAID_PLANS), expiresAt: z.number().nullable() });

export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

export function encodeFakePurchaseToken(purchase: FakePurchase): string {
  return `${TOKEN_PREFIX}${purchase.plan}:${purchase.expiresAt ?? ''}`;
}

/** Returns null for a token that `encodeFakePurchaseToken` did not create. */
export function decodeFakePurchaseToken(purchaseToken: string): FakePurchase | null {
  if (!purchaseToken.startsWith(TOKEN_PREFIX)) return null;
  const [plan, expiresAt] = purchaseToken.slice(TOKEN_PREFIX.length).split(':');
  const purchase = { plan, expiresAt: expiresAt ? Number(expiresAt) : null };
  return fakePurchaseSchema.safeParse(purchase).data ?? null;
}
