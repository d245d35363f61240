export interface BillingService {
  /** SCAFFOLD */
  getProducts(): Promise<unknown[]>;
}

export interface AttestationService {
  /** SCAFFOLD */
  kind?: string;
}

export interface VerificationApi {
  /** SCAFFOLD */
  kind?: string;
}
