// A verifier throws `ApiError` for a definite rejection. Any other error is an outage.
import type { Attestation, Purchase, VerifyResponse } from '@/types/api';

export type PlayIntegrityAttestation = Extract<Attestation, { kind: 'playIntegrity' }>;

export type AppAttestAttestation = Exclude<Attestation, PlayIntegrityAttestation>;

export interface PurchaseVerifier {
  verifyPurchase(purchase: Purchase): Promise<VerifyResponse>;
}

export interface PlayIntegrityVerifier {
  verifyAttestation(attestation: PlayIntegrityAttestation, purchase: Purchase): Promise<void>;
}

export interface AppAttestVerifier {
  issueChallenge(): Promise<string>;
  verifyAttestation(attestation: AppAttestAttestation, purchase: Purchase): Promise<void>;
}

export interface Verifiers {
  appAttest: AppAttestVerifier;
  appStore: PurchaseVerifier;
  playIntegrity: PlayIntegrityVerifier;
  googlePlay: PurchaseVerifier;
}
